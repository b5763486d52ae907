import PlacePage from "@/components/features/groups/PlacePage";
import CustomEmojiList from "@/components/features/messages/CustomEmojiList";
import PageScroll from "@/components/layout/PageScroll";
import { strings } from "@/locales";

const GroupEmojiScreen = ({ route }) => (
  <PlacePage
    groupId={route.params.groupId}
    title={strings.messages.customEmoji.title}
  >
    {(card) => (
      <PageScroll>
        <CustomEmojiList card={card} />
      </PageScroll>
    )}
  </PlacePage>
);

export default GroupEmojiScreen;
