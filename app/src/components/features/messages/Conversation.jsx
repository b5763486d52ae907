import { FlashList } from "@shopify/flash-list";
import Notice from "@/components/ui/Notice";
import Pending from "@/components/ui/Pending";
import { useHeaderInset } from "@/context/page";
import { usePlaceColors } from "@/context/theme";
import { useMyId } from "@/hooks/accounts/useSession";
import { useChatRows } from "@/hooks/messages/useChatRows";
import { useMarkRead } from "@/hooks/messages/useMarkRead";
import { strings } from "@/locales";
import Bubble from "./Bubble";

const STAY_AT_BOTTOM = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

const keyOf = ({ authorId, clientId }) => authorId + clientId;

const Conversation = ({ card, channelId }) => {
  const myId = useMyId();
  const tint = usePlaceColors(card);
  const paddingTop = useHeaderInset();
  const { history, rows, loadOlder } = useChatRows(channelId);
  useMarkRead(history.data?.items.at(-1));

  if (rows.length === 0 && !history.data) return <Pending query={history} />;
  if (rows.length === 0)
    return (
      <Notice
        icon="chatbubbles-outline"
        title={strings.messages.emptyTitle}
        help={strings.messages.emptyHelp}
      />
    );

  const renderItem = ({ item, index }) => (
    <Bubble
      message={item}
      tint={item.authorId === myId ? tint : null}
      startsRun={rows[index - 1]?.authorId !== item.authorId}
      endsRun={rows[index + 1]?.authorId !== item.authorId}
    />
  );

  return (
    <FlashList
      data={rows}
      keyExtractor={keyOf}
      renderItem={renderItem}
      maintainVisibleContentPosition={STAY_AT_BOTTOM}
      onStartReached={loadOlder}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingTop }}
    />
  );
};

export default Conversation;
