import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { backSwipeUncovers } from "@/services/device/backSwipe";

/** False for a screen that has so far only lain beneath another. */
export function useWasShown() {
  const isFocused = useIsFocused();
  const [wasShown, setWasShown] = useState(isFocused || backSwipeUncovers);
  if (isFocused && !wasShown) setWasShown(true);
  return wasShown;
}
