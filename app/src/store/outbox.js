import { createStore } from "zustand";

/** Messages not yet on the server, oldest first: `{ clientId, channelId, fields, createdAt, status, error }`. */
export const outboxStore = createStore(() => ({ entries: [] }));
