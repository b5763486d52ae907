import { createStore } from "zustand";

/** `isEnabled` is the person's choice; `isLocked` says that the app is waiting to be unlocked now. */
export const lockStore = createStore(() => ({
  isEnabled: false,
  isLocked: false,
  isAway: false,
}));

/** With the lock on, nothing outside the app shows what is inside it. */
export const isDiscreet = () => lockStore.getState().isEnabled;

/** Whether an absence was long enough to lock is known only on return, so the app is hidden until then. */
export const isVeiled = ({ isEnabled, isLocked, isAway }) =>
  isLocked || (isEnabled && isAway);

export const whenUnlocked = () =>
  new Promise((resolve) => {
    if (!isVeiled(lockStore.getState())) return resolve();
    const stop = lockStore.subscribe((lock) => {
      if (isVeiled(lock)) return;
      stop();
      resolve();
    });
  });
