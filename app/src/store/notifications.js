import { createStore } from "zustand";

/** `permission` is null until known, then "granted", "askable", "blocked" or "unsupported". */
export const notificationsStore = createStore(() => ({ permission: null }));

export const mayNotify = () =>
  notificationsStore.getState().permission === "granted";
