import { useAnimatedStyle } from "react-native-reanimated";
import { useStore } from "zustand";
import { viewerOriginStore } from "@/store/viewerOrigin";

/** Pulled this far, the picture has left no darkness behind it. */
const FADE_DISTANCE = 400;

const IN_PLACE = { x: 0, y: 0, scale: 0.9 };

/** How to move a `picture` from the middle of the `stage` onto a `frame` in the window. */
const toward = (frame, stage, picture) => ({
  x: frame.x + (frame.width - stage.width) / 2,
  y: frame.y + (frame.height - stage.height) / 2,
  scale: Math.max(frame.width / picture.width, frame.height / picture.height),
});

/** The viewer's moving parts. The picture grows out of the one that was pressed, and goes back into it. */
export function useStageStyles({ id, stage, picture, openness, pull }) {
  const frame = useStore(viewerOriginStore, (origin) =>
    origin.id === id ? origin.frame : null,
  );
  const { x, y, scale } = frame ? toward(frame, stage, picture) : IN_PLACE;
  const solidity = frame ? 5 : 1;

  const arriving = useAnimatedStyle(() => {
    const away = 1 - openness.get();
    return {
      opacity: Math.min(1, openness.get() * solidity),
      transform: [
        { translateX: x * away },
        { translateY: y * away + pull.get() * (frame ? openness.get() : 1) },
        { scale: 1 + (scale - 1) * away },
      ],
    };
  });

  const fading = useAnimatedStyle(() => ({
    opacity:
      openness.get() * Math.max(0, 1 - Math.abs(pull.get()) / FADE_DISTANCE),
  }));

  return { arriving, fading };
}
