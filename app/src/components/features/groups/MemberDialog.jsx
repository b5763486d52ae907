import { useState } from "react";
import { can } from "#protocol/permissions";
import BlockRow from "@/components/features/accounts/BlockRow";
import ReportDialog from "@/components/features/support/ReportDialog";
import Dialog from "@/components/layout/Dialog";
import Row from "@/components/ui/Row";
import { useDialogChange } from "@/hooks/groups/useGroupChange";
import { strings } from "@/locales";
import { api } from "@/services/api";
import MemberStep from "./MemberStep";

const words = strings.groups.roster;

const STEPS = [
  { step: "handOver", needs: "group.handOver", icon: "key-outline" },
  {
    step: "remove",
    needs: "member.remove",
    icon: "person-remove-outline",
    isDanger: true,
  },
  { step: "ban", needs: "member.remove", icon: "ban-outline", isDanger: true },
];

/** Everything that I may do about another member. */
const MemberDialog = ({ card, member, onClose }) => {
  const [chosen, setChosen] = useState(null);
  const may = (action) => can(action, { ...card, targetRole: member.role });
  const isAdmin = member.role === "admin";
  const changeRole = useDialogChange(
    () =>
      api.patch(`/groups/${card.id}/members/${member.id}`, {
        role: isAdmin ? "member" : "admin",
      }),
    onClose,
  );

  if (chosen === "report")
    return (
      <ReportDialog
        kind="member"
        targetId={member.id}
        groupId={card.id}
        onClose={onClose}
      />
    );
  if (chosen)
    return (
      <MemberStep
        step={chosen}
        groupId={card.id}
        member={member}
        onClose={onClose}
      />
    );

  return (
    <Dialog title={member.displayName} isFlush onClose={onClose}>
      {may("member.setRole") && (
        <Row
          icon="ribbon-outline"
          title={isAdmin ? words.demote : words.promote}
          detail={changeRole.error?.message ?? (!isAdmin && words.promoteHelp)}
          disabled={changeRole.isPending}
          onPress={() => changeRole.mutate()}
        />
      )}
      <BlockRow person={member} onDone={onClose} />
      <Row
        icon="flag-outline"
        title={words.report}
        onPress={() => setChosen("report")}
      />
      {STEPS.filter(({ needs }) => may(needs)).map(
        ({ step, icon, isDanger }) => (
          <Row
            key={step}
            icon={icon}
            isDanger={isDanger}
            title={strings.groups.steps[step].row}
            onPress={() => setChosen(step)}
          />
        ),
      )}
    </Dialog>
  );
};

export default MemberDialog;
