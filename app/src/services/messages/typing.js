import { TYPING_LIFE, TYPING_REPEAT } from "#protocol/messages";
import { typingStore } from "@/store/messages";
import { myId } from "@/store/session";
import { isBlocked } from "../accounts/blocks";
import { whileSignedIn } from "../lifecycle";
import { socket } from "../socket/socket";

const lapses = new Map();
let announced = null;

export function announceTyping(channelId) {
  const at = Date.now();
  if (announced?.channelId === channelId && at - announced.at < TYPING_REPEAT)
    return;
  announced = { channelId, at };
  socket.send("typing", { channelId });
}

/** Sending takes me off the line, so my next keystroke must put me back at once. */
export const endTyping = () => void (announced = null);

/** The list also lapses here, since the server stops telling someone who has left the channel. */
export function showTypists({ channelId, userIds, names }) {
  const typists = userIds
    .map((userId, index) => ({ userId, name: names[index] }))
    .filter(({ userId }) => userId !== myId() && !isBlocked(userId));
  typingStore.setState({ [channelId]: typists });
  clearTimeout(lapses.get(channelId));
  lapses.set(
    channelId,
    setTimeout(() => typingStore.setState({ [channelId]: [] }), TYPING_LIFE),
  );
}

whileSignedIn({
  stop() {
    lapses.forEach(clearTimeout);
    typingStore.setState({}, true);
  },
});
