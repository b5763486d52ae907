import { createStore } from "zustand";

/** By channel id: who is typing there, as `{ userId, name }`. */
export const typingStore = createStore(() => ({}));

/** By channel id: what is in its composer. */
export const draftStore = createStore(() => ({}));
