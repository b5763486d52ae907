import { createStore } from "zustand";

export const voiceStore = createStore(() => ({ holdCount: 0 }));
