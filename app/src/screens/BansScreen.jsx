import BanList from "@/components/features/groups/BanList";
import PlacePage from "@/components/features/groups/PlacePage";
import { strings } from "@/locales";

const BansScreen = ({ route: { params } }) => (
  <PlacePage
    groupId={params.groupId}
    needs="ban.manage"
    title={strings.groups.bans.title}
  >
    {(card) => <BanList groupId={card.id} />}
  </PlacePage>
);

export default BansScreen;
