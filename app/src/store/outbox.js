import { createStore } from "zustand";

/**
 * Messages not yet on the server, oldest first: `{ clientId, channelId, fields, files, createdAt, status, error }`.
 * A file has a `key`, and a `mediaId` once it is uploaded.
 */
export const outboxStore = createStore(() => ({ entries: [] }));

/** How much of each file on its way has gone, from 0 to 1, by its key. Apart, so that it redraws no row. */
export const uploadProgressStore = createStore(() => ({}));
