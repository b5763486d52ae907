import Pending from "@/components/ui/Pending";
import Section from "@/components/ui/Section";
import { useGroupList } from "@/hooks/groups/useDetails";
import { strings } from "@/locales";
import PlaceRow from "./PlaceRow";

const words = strings.groups.verification;

const VouchesSection = ({ groupId }) => {
  const vouches = useGroupList(groupId, "vouches");

  return (
    <Section
      title={words.vouches}
      note={vouches.data?.length === 0 && words.noVouches}
      isBare
    >
      {vouches.data?.map((group) => (
        <PlaceRow key={group.id} group={group} />
      )) ?? <Pending query={vouches} />}
    </Section>
  );
};

export default VouchesSection;
