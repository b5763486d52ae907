import { useNavigation } from "@react-navigation/native";
import Page from "@/components/layout/Page";
import PageScroll from "@/components/layout/PageScroll";
import ActionButton from "@/components/ui/ActionButton";
import Face from "@/components/ui/Face";
import Notice from "@/components/ui/Notice";
import Pending from "@/components/ui/Pending";
import RoundButton from "@/components/ui/RoundButton";
import { useSession } from "@/hooks/accounts/useSession";
import { useCards } from "@/hooks/groups/useCards";
import { strings } from "@/locales";
import CardGrid from "./CardGrid";

/** The cards: all of Home on a phone, and the left pane in a wide window. */
const HomePane = () => {
  const { navigate } = useNavigation();
  const profile = useSession((session) => session.profile);
  const cards = useCards();

  const me = (
    <RoundButton
      label={strings.accounts.settings}
      onPress={() => navigate("Settings")}
    >
      {profile && <Face person={profile} size={35} />}
    </RoundButton>
  );
  const actions = (
    <>
      <RoundButton
        icon="compass-outline"
        label={strings.home.explore}
        onPress={() => navigate("Explore")}
      />
      <RoundButton
        icon="add"
        label={strings.home.create}
        onPress={() => navigate("NewGroup")}
      />
    </>
  );

  return (
    <Page title={strings.home.title} left={me} right={actions}>
      <PageScroll>
        {!cards.data && <Pending query={cards} />}
        {cards.data?.length > 0 && <CardGrid cards={cards.data} />}
        {cards.data?.length === 0 && (
          <Notice
            icon="home-outline"
            title={strings.home.emptyTitle}
            help={strings.home.emptyHelp}
          >
            <ActionButton
              icon="add"
              title={strings.home.create}
              onPress={() => navigate("NewGroup")}
            />
            <ActionButton
              kind="secondary"
              icon="compass-outline"
              title={strings.home.explore}
              onPress={() => navigate("Explore")}
            />
          </Notice>
        )}
      </PageScroll>
    </Page>
  );
};

export default HomePane;
