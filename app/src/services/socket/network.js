/** Tells the socket when the network or the app's return to the screen makes waiting pointless. */
import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";
import { whileSignedIn } from "../lifecycle";
import { socket } from "./socket";

// Its own probe would call an outside host; the socket already knows whether our server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Walking out of Wi-Fi leaves its link open and silent. */
const isHandover = (before, now) =>
  before?.type === "wifi" && now.type === "cellular";

let stopWatching = () => {};

whileSignedIn({
  start() {
    let before;
    const stopNetInfo = NetInfo.addEventListener((now) => {
      socket.setHasNetwork(now.isConnected !== false);
      if (isHandover(before, now)) socket.reconnect();
      before = now;
    });
    const appState = AppState.addEventListener(
      "change",
      (state) => state === "active" && socket.wake(),
    );
    stopWatching = () => {
      stopNetInfo();
      appState.remove();
    };
  },
  stop: () => stopWatching(),
});
