import { MAX_RESUME_CURSORS } from "#protocol/limits";
import { socket } from "../socket/socket";
import {
  cachedChannelIds,
  catchUp,
  forgetHistory,
  getHistory,
  receiveMessage,
} from "./history";
import { markFailed, removeFromOutbox, resendOutbox } from "./outbox";
import { applyReadMark, countMessage } from "./unread";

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
});

// A change of access may have taken channels away, and their messages must go with them.
socket.on("group.updated", resume);
socket.on("group.removed", resume);

socket.on("channel.heads", ({ heads, goneIds }) => {
  goneIds.forEach(forgetHistory);
  for (const { channelId, revision } of heads) catchUp(channelId, revision);
});

socket.on("message.new", ({ message }) => {
  receiveMessage(message);
  countMessage(message);
});

socket.on("message.status", async ({ status, clientId, channelId, error }) => {
  if (!clientId) return;
  if (status === "failed") return markFailed(clientId, error);
  // The queued copy stays on screen until the stored one can take its place.
  await catchUp(channelId);
  removeFromOutbox(clientId);
});

socket.on("read.updated", applyReadMark);
