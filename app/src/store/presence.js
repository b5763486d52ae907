import { createStore } from "zustand";

export const NOBODY = { count: 0, voiceCount: 0, faces: [], channels: {} };

/** By group id: who else is there, as the server last said on the open link. Empty while there is none. */
export const presenceStore = createStore(() => ({}));

/** The group on my own screen. */
export const openGroupStore = createStore(() => ({ groupId: null }));
