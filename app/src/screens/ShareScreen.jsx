import ShareTargets from "@/components/features/phone/ShareTargets";
import Page from "@/components/layout/Page";
import PageScroll from "@/components/layout/PageScroll";
import Notice from "@/components/ui/Notice";
import Pending from "@/components/ui/Pending";
import Row from "@/components/ui/Row";
import Section from "@/components/ui/Section";
import { useShare } from "@/hooks/phone/useShare";
import { strings } from "@/locales";

const words = strings.phone;

/** Asks which chat should take what another app has shared. */
const ShareScreen = () => {
  const { share, cards, chats, shareTo, isChoiceGone } = useShare();

  return (
    <Page title={words.shareTitle}>
      <PageScroll>
        {!share && (
          <Notice
            icon="share-outline"
            title={words.nothingSharedTitle}
            help={words.nothingSharedHelp}
          />
        )}
        {share && !chats && <Pending query={cards} />}
        {share && chats?.length === 0 && (
          <Notice
            icon="home-outline"
            title={words.noChatsTitle}
            help={words.noChatsHelp}
          />
        )}
        {share && chats?.length > 0 && (
          <>
            <Section>
              <Row
                icon="share-outline"
                title={words.shareSummary(share)}
                detail={isChoiceGone ? words.shareGone : words.shareHelp}
              />
            </Section>
            <ShareTargets chats={chats} onChoose={shareTo} />
          </>
        )}
      </PageScroll>
    </Page>
  );
};

export default ShareScreen;
