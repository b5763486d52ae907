import HomePane from "@/components/features/home/HomePane";
import Page from "@/components/layout/Page";
import Notice from "@/components/ui/Notice";
import { useIsWide } from "@/context/windowSize";
import { strings } from "@/locales";

/** In a wide window the cards are beside this screen, which then only points at them. */
const HomeScreen = () => {
  if (!useIsWide()) return <HomePane />;

  return (
    <Page title={strings.common.appName} left={false}>
      <Notice
        icon="walk-outline"
        title={strings.home.pickTitle}
        help={strings.home.pickHelp}
      />
    </Page>
  );
};

export default HomeScreen;
