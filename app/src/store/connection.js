import { createStore } from "zustand";

/** `status` is "connecting", "online", "offline" (no network) or "unreachable" (no server). */
export const connectionStore = createStore(() => ({
  status: "connecting",
  clockOffset: 0,
}));

export const isOnline = () => connectionStore.getState().status === "online";

/** The server's time, which every deadline follows. */
export const serverNow = () =>
  Date.now() + connectionStore.getState().clockOffset;
