import { MAX_RESUME_CURSORS } from "#protocol/limits";
import { refreshCards } from "../groups/cards";
import { socket } from "../socket/socket";
import { refreshCustomEmoji } from "./customEmoji";
import { confirmDelivery, fetchUnread } from "./delivery";
import { followOriginal } from "./drafts";
import {
  cachedChannelIds,
  catchUp,
  forgetHistory,
  getHistory,
  receiveMessage,
  resetHistory,
} from "./history";
import { markFailed, removeFromOutbox, resendOutbox } from "./outbox";
import { receiveRename } from "./people";
import { advanceTicks, resetTicks } from "./ticks";
import { showTypists } from "./typing";
import {
  applyReadMark,
  countDeletion,
  countMessage,
  forgetReadMark,
  resendReadMarks,
} from "./unread";

function resume() {
  const cursors = cachedChannelIds().map((channelId) => {
    const run = getHistory(channelId);
    return {
      channelId,
      messageId: run?.items.at(-1)?.id,
      revision: run?.revision,
    };
  });
  socket.send("resume", { cursors: cursors.slice(-MAX_RESUME_CURSORS) });
}

socket.on("ready", () => {
  resume();
  resendOutbox();
  resendReadMarks();
  refreshCustomEmoji();
  refreshCards().then(fetchUnread);
});

// A change of access may have taken channels away, and their messages must go with them.
socket.on("group.updated", resume);
socket.on("group.removed", resume);

socket.on("channel.heads", ({ heads, goneIds, resetIds }) => {
  goneIds.forEach(forgetHistory);
  resetIds.forEach(resetHistory);
  resetIds.forEach(resetTicks);
  [...goneIds, ...resetIds].forEach(forgetReadMark);
  for (const { channelId, revision } of heads)
    catchUp(channelId, revision).then(() => confirmDelivery(channelId));
});

socket.on("message.new", ({ message }) => {
  receiveMessage(message, { isNew: true }).then(() =>
    confirmDelivery(message.channelId),
  );
  countMessage(message);
});

socket.on("message.updated", async ({ message }) => {
  followOriginal(message);
  await receiveMessage(message);
  if (message.deletedAt) countDeletion(message);
});

socket.on("message.status", async (event) => {
  const { status, clientId, channelId, position, revision, error } = event;
  if (status === "delivered")
    advanceTicks(channelId, { deliveredPosition: position });
  else if (status === "read")
    advanceTicks(channelId, { readPosition: position });
  else if (status === "failed") markFailed(clientId, error);
  // The queued copy stays on screen until the stored one can take its place, if need be after a resend.
  else if (await catchUp(channelId, revision)) removeFromOutbox(clientId);
});

socket.on("message.readers", ({ channelId, readCounts }) =>
  advanceTicks(channelId, { readCounts }),
);
socket.on("read.updated", applyReadMark);
socket.on("typing", showTypists);
socket.on("emoji.updated", ({ groupId }) => refreshCustomEmoji(groupId));
socket.on("person.updated", ({ person }) => receiveRename(person));
