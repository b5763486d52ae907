/** The biometric lock: shut at launch, and after a minute in the background. */
import AsyncStorage from "@react-native-async-storage/async-storage";
import { AppState } from "react-native";
import { MINUTE } from "#protocol/limits";
import { lockStore } from "@/store/lock";
import { sessionStore } from "@/store/session";
import { whileSignedIn } from "../lifecycle";
import { setCovered } from "../presence/activity";
import { proveOwner } from "./biometrics";

const KEY = "appLock";
const GRACE = MINUTE;

let leftAt = null;
let subscription;

/** Timers stop in the background, so times are compared. "inactive" is only iOS showing its prompt. */
function noteAppState(state) {
  if (state === "background") leftAt ??= Date.now();
  if (state !== "active") return lockStore.setState({ isAway: true });
  const away = leftAt === null ? 0 : Date.now() - leftAt;
  leftAt = null;
  // Setting the clock back must not be a way in.
  const isOverdue = away >= GRACE || away < 0;
  lockStore.setState(({ isEnabled, isLocked }) => ({
    isAway: false,
    isLocked: isLocked || (isEnabled && isOverdue),
  }));
}

/** Resolves to whether the app is now open. */
export async function unlock() {
  if (!(await proveOwner())) return false;
  leftAt = null;
  lockStore.setState({ isLocked: false });
  return true;
}

/** Both ways need the owner, so that nobody is locked out and nobody else can take the lock off. */
export async function setLockEnabled(isEnabled) {
  if (!(await unlock())) return;
  await AsyncStorage.setItem(KEY, JSON.stringify(isEnabled));
  lockStore.setState({ isEnabled });
}

lockStore.subscribe(({ isLocked }) => setCovered(isLocked));

whileSignedIn({
  async start() {
    const isEnabled = (await AsyncStorage.getItem(KEY)) === "true";
    const hasJustSignedIn = sessionStore.getState().status === "signingIn";
    lockStore.setState({ isEnabled, isLocked: isEnabled && !hasJustSignedIn });
    subscription = AppState.addEventListener("change", noteAppState);
  },
  async stop({ isLeaving }) {
    subscription?.remove();
    leftAt = null;
    lockStore.setState(lockStore.getInitialState());
    if (isLeaving) await AsyncStorage.removeItem(KEY);
  },
});
