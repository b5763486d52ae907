import WithCard from "@/components/features/groups/WithCard";
import CustomEmojiList from "@/components/features/messages/CustomEmojiList";
import Page from "@/components/layout/Page";
import PageScroll from "@/components/layout/PageScroll";
import { strings } from "@/locales";

const GroupEmojiScreen = ({ route }) => {
  const { groupId } = route.params;

  return (
    <WithCard groupId={groupId}>
      {(card) => (
        <Page
          place={card}
          title={strings.messages.customEmoji.title}
          subtitle={`${card.emoji} ${card.name}`}
          up={["GroupInfo", { groupId }]}
        >
          <PageScroll>
            <CustomEmojiList card={card} />
          </PageScroll>
        </Page>
      )}
    </WithCard>
  );
};

export default GroupEmojiScreen;
