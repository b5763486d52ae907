import { StyleSheet, View } from "react-native";
import Notice from "@/components/ui/Notice";
import Pending from "@/components/ui/Pending";
import { useChat } from "@/context/chat";
import { useChatRows } from "@/hooks/messages/useChatRows";
import { useChatUpkeep } from "@/hooks/messages/useChatUpkeep";
import { strings } from "@/locales";
import JumpButton from "./JumpButton";
import Timeline from "./Timeline";

/** Fewer messages than this may not fill the screen, so older ones could not be added without a jump. */
const SCREENFUL = 30;

const Conversation = ({ channel, reading, isAtEnd, onAtEndChange }) => {
  const { place, query, isSeeking, goToEnd } = reading;
  const run = query.data;
  const rows = useChatRows(channel.id, run);
  useChatUpkeep(channel.id, useChat().countsReaders && run?.items[0]?.position);

  if (!run && (rows.length === 0 || query.isFetching))
    return <Pending query={query} />;
  if (rows.length === 0)
    return (
      <Notice
        icon="chatbubbles-outline"
        title={strings.messages.emptyTitle}
        help={strings.messages.emptyHelp}
      />
    );

  const isSparse = run?.hasOlder && run.items.length < SCREENFUL;

  return (
    <View style={styles.fill}>
      <Timeline
        key={`${place?.visit} ${isSparse}`}
        channel={channel}
        place={place ?? {}}
        run={run ?? {}}
        rows={rows}
        isSparse={isSparse}
        onAtEndChange={onAtEndChange}
      />
      {(!isAtEnd || isSeeking) && (
        <JumpButton
          unreadCount={channel.unreadCount}
          isBusy={isSeeking}
          onPress={goToEnd}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });

export default Conversation;
