import { createStore } from "zustand";

/** What another app has shared, until a chat is chosen: `{ text, files, channelId }`, or null. */
export const shareStore = createStore(() => ({ share: null }));

/** What the home-screen widget shows: `{ title, note, rows: [{ name, status, url }] }`. */
export const widgetStore = createStore(() => ({ content: null }));

/** `isWanted` is null on an Android phone whose owner has yet to answer. */
export const stayConnectedStore = createStore(() => ({ isWanted: false }));
