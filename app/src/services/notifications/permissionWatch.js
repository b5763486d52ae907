/** Keeps the store's permission true. It can be changed outside the app, so each return rereads it. */
import { AppState } from "react-native";
import { notificationsStore } from "@/store/notifications";
import { whileSignedIn } from "../lifecycle";
import { askPermission, readPermission } from "./permission";

const reread = async () =>
  notificationsStore.setState({ permission: await readPermission() });

export const requestPermission = () => askPermission().then(reread);

let subscription;

whileSignedIn({
  start() {
    subscription = AppState.addEventListener(
      "change",
      (state) => state === "active" && reread(),
    );
    return reread();
  },
  stop() {
    subscription?.remove();
    notificationsStore.setState({ permission: null });
  },
});
