import { useIsFocused } from "@react-navigation/native";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";
import { lockStore } from "@/store/lock";

function subscribe(onChange) {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

/** Whether a person can see this screen. Covered screens and hidden tabs stay mounted. */
export function useIsOnScreen() {
  const isInBackground = useSyncExternalStore(
    subscribe,
    () => AppState.currentState === "background",
  );
  const isLocked = useStore(lockStore, (lock) => lock.isLocked);
  return useIsFocused() && !isInBackground && !isLocked;
}
