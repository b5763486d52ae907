import { useEffect, useState } from "react";

const TICK = 100;

const AT_REST = { positionMs: 0, isPlaying: false, isMuted: false };

/** Where a video player is. It is asked, since in a browser its own time updates outlive it. */
export function usePlayback(player) {
  const [playback, setPlayback] = useState(AT_REST);

  useEffect(() => {
    const read = () =>
      setPlayback({
        positionMs: player.currentTime * 1000,
        isPlaying: player.playing,
        isMuted: player.muted,
      });
    const timer = setInterval(read, TICK);
    return () => clearInterval(timer);
  }, [player]);

  return playback;
}
