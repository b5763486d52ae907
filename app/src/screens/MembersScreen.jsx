import MemberDialog from "@/components/features/groups/MemberDialog";
import MemberList from "@/components/features/groups/MemberList";
import PlacePage from "@/components/features/groups/PlacePage";
import { strings } from "@/locales";

const MembersScreen = ({ route: { params } }) => (
  <PlacePage groupId={params.groupId} title={strings.groups.roster.title}>
    {(card) => (
      <MemberList
        groupId={card.id}
        renderDialog={(member, close) => (
          <MemberDialog card={card} member={member} onClose={close} />
        )}
      />
    )}
  </PlacePage>
);

export default MembersScreen;
