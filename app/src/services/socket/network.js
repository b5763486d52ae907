/** Tells the socket when the network or the app's return to the screen makes waiting pointless. */
import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";
import { isOnline } from "@/store/connection";
import { whileSignedIn } from "../lifecycle";
import { socket } from "./socket";

// Its own probe would call an outside host; the socket already knows whether our server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

let stopWatching = () => {};

whileSignedIn({
  start() {
    const stopNetInfo = NetInfo.addEventListener(({ isConnected }) =>
      socket.setHasNetwork(isConnected !== false),
    );
    const appState = AppState.addEventListener(
      "change",
      (state) => state === "active" && !isOnline() && socket.reconnect(),
    );
    stopWatching = () => {
      stopNetInfo();
      appState.remove();
    };
  },
  stop: () => stopWatching(),
});
