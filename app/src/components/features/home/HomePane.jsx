import { useNavigation } from "@react-navigation/native";
import PermissionBanner from "@/components/features/notifications/PermissionBanner";
import Page from "@/components/layout/Page";
import Face from "@/components/ui/Face";
import Pending from "@/components/ui/Pending";
import RoundButton from "@/components/ui/RoundButton";
import { useIsWide } from "@/context/windowSize";
import { useSession } from "@/hooks/accounts/useSession";
import { useShelves } from "@/hooks/home/useShelves";
import { strings } from "@/locales";
import { size } from "@/theme/tokens";
import ArchivedLink from "./ArchivedLink";
import CardBoard from "./CardBoard";
import HomeActions from "./HomeActions";
import NoPlaces from "./NoPlaces";

/** The cards: all of Home on a phone, and the left pane in a wide window. */
const HomePane = () => {
  const { navigate } = useNavigation();
  const isWide = useIsWide();
  const profile = useSession((session) => session.profile);
  const { query, onHome, archived } = useShelves();

  const me = (
    <RoundButton
      label={strings.accounts.settings}
      onPress={() => navigate("Settings", undefined, { pop: true })}
    >
      {profile && <Face person={profile} size={35} />}
    </RoundButton>
  );

  return (
    <Page title={strings.home.title} left={me} right={<HomeActions />}>
      <CardBoard
        cards={onHome}
        widest={isWide ? size.sidePane : undefined}
        header={<PermissionBanner />}
      >
        {!query.data && <Pending query={query} />}
        {query.data && onHome.length === 0 && (
          <NoPlaces hasArchived={archived.length > 0} />
        )}
        {query.data?.length > 0 && <ArchivedLink count={archived.length} />}
      </CardBoard>
    </Page>
  );
};

export default HomePane;
