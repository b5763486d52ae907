import WideCard from "@/components/features/home/WideCard";
import Label from "@/components/ui/Label";
import { usePlaceColors } from "@/context/theme";
import { strings } from "@/locales";
import CampfireLine from "./CampfireLine";
import ClosedNotice from "./ClosedNotice";

/** What greets a person who walks into a group: the card that they came through. */
const GroupBanner = ({ group }) => {
  const { ink } = usePlaceColors(group);
  const facts = [
    group.verified && strings.groups.verified,
    strings.groups.members(group.memberCount),
  ];

  return (
    <>
      <WideCard group={group}>
        {Boolean(group.description) && (
          <Label size="small" color={ink} isProse>
            {group.description}
          </Label>
        )}
        <Label size="small" weight="semibold" color={ink}>
          {facts.filter(Boolean).join(" · ")}
        </Label>
        <CampfireLine group={group} color={ink} isFull />
      </WideCard>
      <ClosedNotice card={group} />
    </>
  );
};

export default GroupBanner;
