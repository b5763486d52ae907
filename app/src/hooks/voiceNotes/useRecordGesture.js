import { useRef } from "react";
import { useSharedValue, withTiming } from "react-native-reanimated";
import { haptics } from "@/services/device/haptics";
import {
  cancelRecording,
  lockRecording,
  SHORTEST_NOTE,
} from "@/services/voiceNotes/recording";
import { recordingStore } from "@/store/voiceNotes";

export const CANCEL_DISTANCE = 110;
export const LOCK_DISTANCE = 70;

/** A press on the send disc that strays further than this was not meant. */
const TAP_SLACK = 30;

/**
 * A finger or a mouse on the disc: hold to record, slide left to cancel or up to lock, let go to send.
 * A tap records hands-free, and the next one sends. `slide` is how far the disc has been pulled.
 */
export function useRecordGesture({ isReadyToSend, onStart, onSend }) {
  const press = useRef(null);
  const slide = { left: useSharedValue(0), up: useSharedValue(0) };
  const pressed = useSharedValue(0);

  // The recording may have ended under the finger, at the limit or for a call.
  const isHolding = () => {
    const { phase, isLocked } = recordingStore.getState();
    return press.current?.isHold && phase !== "idle" && !isLocked;
  };

  const travel = ({ nativeEvent: { pageX, pageY } }) => ({
    left: press.current.pageX - pageX,
    up: press.current.pageY - pageY,
  });

  function end(outcome) {
    press.current = null;
    for (const value of [slide.left, slide.up, pressed])
      value.set(withTiming(0, { duration: 150 }));
    outcome?.();
  }

  const handlers = {
    onStartShouldSetResponderCapture: () => true,
    onResponderTerminationRequest: () => false,

    onResponderGrant({ nativeEvent: { pageX, pageY } }) {
      press.current = { pageX, pageY, isHold: !isReadyToSend };
      pressed.set(1);
      if (!isReadyToSend) onStart();
      // On Android this keeps scroll views and native gestures from taking the touch.
      return true;
    },

    onResponderMove(event) {
      if (!isHolding()) return;
      const { left, up } = travel(event);
      slide.left.set(left > up ? Math.max(0, left) : 0);
      slide.up.set(up > left ? Math.max(0, up) : 0);
      if (left >= CANCEL_DISTANCE && left > up) {
        haptics.warning();
        end(cancelRecording);
      } else if (up >= LOCK_DISTANCE && up > left) {
        haptics.tick();
        end(lockRecording);
      }
    },

    onResponderRelease(event) {
      if (isHolding()) {
        const isTap = recordingStore.getState().elapsedMs < SHORTEST_NOTE;
        return end(isTap ? lockRecording : onSend);
      }
      const isSend = press.current && !press.current.isHold;
      const { left, up } = isSend ? travel(event) : {};
      end(isSend && Math.hypot(left, up) < TAP_SLACK ? onSend : null);
    },

    // The system took the touch, as its permission prompt does. Nothing is sent or lost for that.
    onResponderTerminate: () => end(isHolding() ? lockRecording : null),
  };

  return { handlers, slide, pressed };
}
