import { useEffect, useRef } from "react";
import { Easing, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };

/** `openness` rises from 0 to 1. `leave()` takes it back, and then calls `onLeft` once. */
export function useEntrance(onLeft) {
  const openness = useSharedValue(0);
  const isLeaving = useRef(false);

  useEffect(() => openness.set(withTiming(1, TIMING)), [openness]);

  const leave = () => {
    if (isLeaving.current) return;
    isLeaving.current = true;
    openness.set(withTiming(0, TIMING, () => scheduleOnRN(onLeft)));
  };

  return { openness, leave };
}
