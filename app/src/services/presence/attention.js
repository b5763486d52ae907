/** Whether the person is looking at the app. */
import { AppState } from "react-native";

export const isAttentive = () => AppState.currentState !== "background";

/** Returns the function that stops watching. */
export function watchAttention(onChange) {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}
