/** One sound, loaded and ready to be played from `startMs`. */
import { createAudioPlayer } from "expo-audio";
import { AppState } from "react-native";
import { SECOND } from "#protocol/limits";
import { mediaSource } from "../media/source";

/**
 * `onPlayingChange` tells of what the system does, as for a call. `onSuspend` must close the player, which
 * expo-audio would otherwise start again with the app, however much later and even behind the app lock.
 */
export function openPlayer(
  url,
  { startMs, onProgress, onPlayingChange, onSuspend, onEnd, onError },
) {
  const player = createAudioPlayer(mediaSource(url), {
    updateInterval: 80,
    keepAudioSessionActive: true,
  });
  // iOS ignores a seek until the sound has loaded.
  let pendingMs = startMs;
  let wasPlaying = false;
  const jumpTo = (ms) => void player.seekTo(ms / SECOND, 0, 0).catch(() => {});

  const listening = player.addListener("playbackStatusUpdate", (status) => {
    if (status.error) return onError();
    if (status.didJustFinish) return onEnd();
    if (!status.isLoaded) return;
    if (pendingMs === null) onProgress(status.currentTime * SECOND);
    else if (pendingMs > 0) jumpTo(pendingMs);
    pendingMs = null;

    if (status.isBuffering || status.playing === wasPlaying) return;
    wasPlaying = status.playing;
    onPlayingChange(wasPlaying);
  });
  const watching = AppState.addEventListener(
    "change",
    (state) => state === "background" && onSuspend(),
  );

  return {
    play: () => player.play(),
    pause: () => player.pause(),
    seek: (ms) => (pendingMs === null ? jumpTo(ms) : (pendingMs = ms)),
    setSpeed: (speed) => player.setPlaybackRate(speed, "high"),
    close() {
      listening.remove();
      watching.remove();
      player.pause();
      player.remove();
      player.release();
    },
  };
}
