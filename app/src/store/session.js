import { createStore } from "zustand";

/** `status` is "starting", "signedOut", "signingIn" or "signedIn". `problem` is why signing in is needed again. */
export const sessionStore = createStore(() => ({
  status: "starting",
  serverUrl: null,
  profile: null,
  problem: null,
}));

export const myId = () => sessionStore.getState().profile?.id;
