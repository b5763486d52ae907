/** A video within this many seconds of its end starts over when it is played. */
const END_MARGIN = 0.15;

export function togglePlayback(player) {
  if (player.playing) return player.pause();
  if (player.currentTime > player.duration - END_MARGIN) player.currentTime = 0;
  player.play();
}
