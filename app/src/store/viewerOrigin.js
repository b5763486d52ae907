import { createStore } from "zustand";

/** The picture last pressed and where it was in the window, so that the viewer can grow out of it. */
export const viewerOriginStore = createStore(() => ({ id: null, frame: null }));
