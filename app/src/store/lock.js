import { createStore } from "zustand";

/** `isEnabled` is the person's choice; `isLocked` says that the app is waiting to be unlocked now. */
export const lockStore = createStore(() => ({
  isEnabled: false,
  isLocked: false,
}));

/** With the lock on, nothing outside the app shows what is inside it. */
export const isDiscreet = () => lockStore.getState().isEnabled;

export const whenUnlocked = () =>
  new Promise((resolve) => {
    if (!lockStore.getState().isLocked) return resolve();
    const stop = lockStore.subscribe(({ isLocked }) => {
      if (isLocked) return;
      stop();
      resolve();
    });
  });
