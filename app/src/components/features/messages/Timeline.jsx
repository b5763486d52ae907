import { FlashList } from "@shopify/flash-list";
import { useMemo, useRef, useState } from "react";
import { MINUTE } from "#protocol/limits";
import { useHeaderInset } from "@/context/page";
import { rowKeyOf } from "@/hooks/messages/useChatRows";
import { useChatScrolling } from "@/hooks/messages/useChatScrolling";
import { usePaging } from "@/hooks/messages/usePaging";
import { strings } from "@/locales";
import { isUnread } from "@/services/messages/unread";
import ListEdge, { EDGE_HEIGHT } from "./ListEdge";
import MessageRow from "./MessageRow";

const LONGEST_PAUSE_IN_RUN = 10 * MINUTE;

/**
 * Room above the row that the list opens at, for the message before it. The list misjudges its place until
 * it has scrolled, so even the first row must need a little.
 */
const LEAD_IN = EDGE_HEIGHT - 2;

const dayOf = (message) =>
  message && new Date(message.createdAt).toDateString();

const continues = (earlier, later) =>
  earlier?.kind === "user" &&
  later?.kind === "user" &&
  earlier.authorId === later.authorId &&
  dayOf(earlier) === dayOf(later) &&
  Date.parse(later.createdAt) - Date.parse(earlier.createdAt) <
    LONGEST_PAUSE_IN_RUN;

/** The rows of one visit to a place in the chat, which page both ways around it. */
const Timeline = ({ channel, place, run, rows, isSparse, onAtEndChange }) => {
  const listRef = useRef(null);
  const headerInset = useHeaderInset();
  const older = usePaging(channel.id, place.anchor, "older", run.hasOlder);
  const newer = usePaging(channel.id, place.anchor, "newer", run.hasNewer);

  // An excerpt from further down must not put the divider on its own first row.
  const firstUnread =
    rows[0].position <= place.unreadAfter + 1 || place.opensAtUnread
      ? rows.find((row) => isUnread(row, place.unreadAfter))
      : undefined;
  const [startId] = useState(
    place.opensAtUnread ? firstUnread?.id : place.messageId,
  );

  // A row's height depends on the one before it, so the oldest waits for its page rather than change in view.
  const holdsFirst =
    run.hasOlder && !older.isError && !isSparse && rows[0].id !== startId;
  const data = useMemo(
    () => (holdsFirst ? rows.slice(1) : rows),
    [holdsFirst, rows],
  );
  const [startIndex] = useState(() =>
    startId ? data.findIndex(({ id }) => id === startId) : -1,
  );

  const { autoscrollToBottomThreshold, ...scrolling } = useChatScrolling({
    listRef,
    rows: data,
    older,
    newer,
    startsAtEnd: startIndex < 0,
    onAtEndChange,
  });

  const renderItem = ({ item, index }) => {
    const previous = rows[holdsFirst ? index : index - 1];
    return (
      <MessageRow
        message={item}
        startsDay={dayOf(previous) !== dayOf(item)}
        startsUnread={item === firstUnread}
        startsRun={!continues(previous, item) || item === firstUnread}
        endsRun={!continues(item, data[index + 1])}
        isSought={Boolean(item.id) && item.id === place.messageId}
      />
    );
  };

  return (
    <FlashList
      ref={listRef}
      testID="messages"
      data={data}
      keyExtractor={rowKeyOf}
      renderItem={renderItem}
      initialScrollIndex={startIndex < 0 ? undefined : startIndex}
      initialScrollIndexParams={
        startIndex < 0 ? undefined : { viewOffset: -headerInset - LEAD_IN }
      }
      maintainVisibleContentPosition={{
        startRenderingFromBottom: true,
        autoscrollToBottomThreshold,
        animateAutoScrollToBottom: false,
      }}
      {...scrolling}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingTop: headerInset }}
      ListHeaderComponent={
        <ListEdge
          paging={older}
          words={run.items && strings.messages.beginning(channel.name)}
        />
      }
      ListFooterComponent={run.hasNewer && <ListEdge paging={newer} />}
    />
  );
};

export default Timeline;
