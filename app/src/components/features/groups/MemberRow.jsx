import Face from "@/components/ui/Face";
import Label from "@/components/ui/Label";
import Row from "@/components/ui/Row";
import { useMyId } from "@/hooks/accounts/useSession";
import { strings } from "@/locales";

const words = strings.groups.roster;

/** A member and their role. Anyone but me can be chosen. */
const MemberRow = ({ member, onChoose }) => {
  const isMe = member.id === useMyId();
  const role = words.roles[member.role];

  return (
    <Row
      leading={<Face person={member} size={35} />}
      title={isMe ? words.me(member.displayName) : member.displayName}
      {...(!isMe && {
        label: `${member.displayName}, ${role}`,
        onPress: () => onChoose(member),
      })}
    >
      <Label
        size="small"
        tone="muted"
        weight={member.role === "member" ? "regular" : "semibold"}
      >
        {role}
      </Label>
    </Row>
  );
};

export default MemberRow;
