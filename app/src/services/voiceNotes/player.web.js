/** One sound, loaded and ready to be played from `startMs`. */
import { SECOND } from "#protocol/limits";
import { mediaSource } from "../media/source";

/** Safari lets only an element that a person has started go on to the next note, so all notes share one. */
let element = null;

export function openPlayer(
  url,
  { startMs, onProgress, onPlayingChange, onEnd, onError },
) {
  const audio = (element ??= new Audio());
  audio.src = mediaSource(url).uri;
  audio.currentTime = startMs / SECOND;

  const closing = new AbortController();
  const on = (type, listener) =>
    audio.addEventListener(type, listener, { signal: closing.signal });
  on("play", () => onPlayingChange(true));
  on("pause", () => audio.ended || onPlayingChange(false));
  on("ended", onEnd);
  on("error", onError);

  // "timeupdate" comes only four times a second, which makes the knob limp.
  const ticker = setInterval(
    () => audio.paused || onProgress(Math.round(audio.currentTime * SECOND)),
    50,
  );

  return {
    // A failure to load also raises "error", and a pause before the start is no failure.
    play: () =>
      audio.play().catch(({ name }) => {
        if (name === "NotAllowedError") onPlayingChange(false);
      }),
    pause: () => audio.pause(),
    seek: (ms) => (audio.currentTime = ms / SECOND),
    setSpeed: (speed) =>
      Object.assign(audio, { defaultPlaybackRate: speed, playbackRate: speed }),
    close() {
      closing.abort();
      clearInterval(ticker);
      audio.removeAttribute("src");
      audio.load();
    },
  };
}
