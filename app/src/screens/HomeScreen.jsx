import HomePane from "@/components/features/home/HomePane";
import LitPlaces from "@/components/features/home/LitPlaces";
import Backdrop from "@/components/layout/Backdrop";
import Page from "@/components/layout/Page";
import { useIsWide } from "@/context/windowSize";
import { useWasShown } from "@/hooks/useWasShown";
import { strings } from "@/locales";

/** In a wide window the cards are beside this screen, which then says who is in them. */
const HomeScreen = () => {
  const isWide = useIsWide();
  const wasShown = useWasShown();

  // A link puts Home beneath its own screen, which should not wait for the cards.
  if (!wasShown) return <Backdrop />;
  if (!isWide) return <HomePane />;

  return (
    <Page title={strings.common.appName} left={false}>
      <LitPlaces />
    </Page>
  );
};

export default HomeScreen;
