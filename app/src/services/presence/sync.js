import { replaceEqualDeep } from "@tanstack/react-query";
import { presenceStore } from "@/store/presence";
import { refreshCards } from "../groups/cards";
import { socket } from "../socket/socket";
import "./whereabouts";

socket.on(
  "presence.update",
  ({ groupId, count, voiceCount, faces = [], channels = {} }) =>
    presenceStore.setState((groups) => ({
      // The parts that did not change keep their identity, and so redraw nothing.
      [groupId]: replaceEqualDeep(groups[groupId], {
        count,
        voiceCount,
        faces,
        channels,
      }),
    })),
);

socket.on("group.removed", ({ groupId }) =>
  presenceStore.setState({ [groupId]: undefined }),
);

// An old count is a false one. The next link starts by saying who is there.
socket.on("down", () => presenceStore.setState({}, true));

socket.on("cards.arranged", refreshCards);
