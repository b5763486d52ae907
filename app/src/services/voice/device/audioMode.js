import { setAudioModeAsync } from "expo-audio";

const MODES = {
  playback: { allowsRecording: false, interruptionMode: "duckOthers" },
  recording: { allowsRecording: true, interruptionMode: "doNotMix" },
  // Set before a room opens, so that notes can be recorded and played in it without taking its focus.
  room: { allowsRecording: true, interruptionMode: "mixWithOthers" },
};

let isRoomOpen = false;

/** The phone has one audio mode. A change would reset a room's routes, so only the room can end its own. */
export async function setAudioMode(mode, { endsRoom = false } = {}) {
  if (isRoomOpen && !endsRoom) return;
  isRoomOpen = mode === "room";
  await setAudioModeAsync({ playsInSilentMode: true, ...MODES[mode] });
}
