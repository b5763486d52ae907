import { useState } from "react";
import LinkRow from "@/components/ui/LinkRow";
import Pending from "@/components/ui/Pending";
import Section from "@/components/ui/Section";
import { useGroupPeople } from "@/hooks/groups/useDetails";
import { strings } from "@/locales";
import MemberDialog from "./MemberDialog";
import MemberRow from "./MemberRow";

const FIRST_SHOWN = 8;
const words = strings.groups.roster;

/** The first few members, and the way to the rest. */
const MembersSection = ({ card }) => {
  const members = useGroupPeople(card.id, "members");
  const [chosen, setChosen] = useState(null);

  return (
    <Section title={words.title}>
      {members.data
        ?.slice(0, FIRST_SHOWN)
        .map((member) => (
          <MemberRow key={member.id} member={member} onChoose={setChosen} />
        )) ?? <Pending query={members} />}
      {card.memberCount > FIRST_SHOWN && (
        <LinkRow
          icon="people-outline"
          title={words.all(card.memberCount)}
          to={["Members", { groupId: card.id }]}
        />
      )}
      {chosen && (
        <MemberDialog
          card={card}
          member={chosen}
          onClose={() => setChosen(null)}
        />
      )}
    </Section>
  );
};

export default MembersSection;
