/** Signing in and out, and everything that starts and stops with it. */
import { strings } from "@/locales";
import { sessionStore } from "@/store/session";
import { clearStorage, loadProfile, saveProfile } from "../accountStorage";
import { api, apiEvents } from "../api";
import { startServices, stopServices } from "../lifecycle";
import { OUTBOX_STORAGE } from "../messages/outbox";
import { queryClient } from "../queryClient";
import { socket } from "../socket/socket";
import {
  forgetCredentials,
  loadCredentials,
  saveCredentials,
  usesCookie,
} from "./credentials";
import { askProvider, takeProviderAnswer } from "./provider";
import { loadServerUrl, saveServerUrl } from "./serverAddress";

const { getState, setState } = sessionStore;

export async function setProfile(profile) {
  setState({ profile });
  await saveProfile(profile);
}

async function enter(profile) {
  await setProfile(profile);
  await startServices();
  setState({ status: "signedIn", problem: null });
  socket.start();
}

async function exit({ isLeaving, problem = null }) {
  socket.stop();
  setState({ status: "signedOut", profile: null, problem });
  await stopServices({ isLeaving });
  queryClient.clear();
}

async function signInWith(getAnswer) {
  try {
    const answer = await getAnswer();
    if (!answer) return false;
    const { sessionToken, profile } = await api.post("/auth/session", {
      ...answer,
      useCookie: usesCookie,
    });
    await saveCredentials(getState().serverUrl, sessionToken);
    await clearStorage({ keptUserId: profile.id });
    await enter(profile);
    return true;
  } catch (error) {
    setState({ problem: error.message });
    return false;
  }
}

async function resume(serverUrl) {
  const profile =
    serverUrl && (await loadCredentials(serverUrl)) && (await loadProfile());
  if (profile) await enter(profile);
  else setState({ status: "signedOut" });
}

async function restore() {
  const serverUrl = await loadServerUrl();
  setState({ serverUrl });
  if (!(await signInWith(takeProviderAnswer))) await resume(serverUrl);
}

let restoring = null;

/** Picks up where this device left off, with no need for the network. Screens and background tasks share one run. */
export function restoreSession() {
  if (getState().status === "starting")
    restoring ??= restore().finally(() => (restoring = null));
  return restoring;
}

export async function signIn() {
  setState({ status: "signingIn", problem: null });
  if (!(await signInWith(() => askProvider(getState().serverUrl))))
    setState({ status: "signedOut" });
}

/** Removes the account from this device, without asking the server. */
export async function clearDevice() {
  await exit({ isLeaving: true });
  await forgetCredentials(getState().serverUrl);
  await clearStorage();
}

export async function signOut() {
  // Otherwise the server's closing of the socket would be taken for a refusal.
  socket.stop();
  try {
    await api.delete("/auth/session");
  } catch (error) {
    // A phone can forget its token by itself; a cookie outlives us unless the server clears it.
    if (usesCookie && error.status !== 401) {
      socket.start();
      throw error;
    }
  }
  await clearDevice();
}

/** Each server keeps its own sign-in and cache on this device. */
export async function switchServer(serverUrl) {
  await exit({ isLeaving: false });
  await saveServerUrl(serverUrl);
  // The token changes before the address does, so that one server never gets another's.
  await loadCredentials(serverUrl);
  setState({ serverUrl });
  await resume(serverUrl);
}

/** Unsent messages stay, and go out when the same person signs in again. */
apiEvents.on("refused", async () => {
  const { status, profile, serverUrl } = getState();
  if (status !== "signedIn") return;
  await exit({ isLeaving: false, problem: strings.accounts.sessionEnded });
  await forgetCredentials(serverUrl);
  await clearStorage({ keptUserId: profile.id, keptName: OUTBOX_STORAGE });
});

/** Someone else has signed in from another tab, whose cookie this one shares. Nothing may go out in their name. */
apiEvents.on("replaced", async () => {
  await exit({ isLeaving: false });
  await api.get("/me").then(enter, () => {});
});
