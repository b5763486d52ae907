import { APP_SCHEME } from "#protocol/links";
import BubbleChat from "@/components/features/phone/BubbleChat";
import Page from "@/components/layout/Page";
import Notice from "@/components/ui/Notice";
import Pending from "@/components/ui/Pending";
import RoundButton from "@/components/ui/RoundButton";
import { hasEnded, useBubbleChat } from "@/hooks/phone/useBubble";
import { strings } from "@/locales";

const words = strings.phone;

/** The web page inside an Android chat bubble. Its activity turns any link to the app into this chat's. */
const BubbleScreen = ({ route: { params } }) => {
  const query = useBubbleChat(params.channelId);
  const isOver = hasEnded(query);
  const chat = isOver ? undefined : query.data;
  const place = chat && `${chat.group.emoji} ${chat.group.name}`;

  return (
    <Page
      place={chat?.group}
      title={chat ? `#${chat.channelName}` : strings.common.appName}
      subtitle={chat && query.error ? strings.common.reconnecting : place}
      left={false}
      right={
        <RoundButton
          role="link"
          href={`${APP_SCHEME}://`}
          icon="open-outline"
          label={words.openInApp}
        />
      }
    >
      {chat && <BubbleChat channelId={params.channelId} chat={chat} />}
      {!chat && !isOver && <Pending query={query} />}
      {isOver && (
        <Notice
          icon="chatbubble-outline"
          title={words.bubbleEndedTitle}
          help={words.bubbleEndedHelp}
        />
      )}
    </Page>
  );
};

export default BubbleScreen;
