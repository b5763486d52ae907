import HomePane from "@/components/features/home/HomePane";
import LitPlaces from "@/components/features/home/LitPlaces";
import Page from "@/components/layout/Page";
import { useIsWide } from "@/context/windowSize";
import { strings } from "@/locales";

/** In a wide window the cards are beside this screen, which then says who is in them. */
const HomeScreen = () => {
  if (!useIsWide()) return <HomePane />;

  return (
    <Page title={strings.common.appName} left={false}>
      <LitPlaces />
    </Page>
  );
};

export default HomeScreen;
