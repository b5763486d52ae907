import { createStore } from "zustand";

/** The files picked for each channel's next message, by channel id. */
export const trayStore = createStore(() => ({}));
