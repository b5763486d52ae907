/** How the rest of the app shares the microphone and the speaker with a voice room. */
import { voiceStore } from "@/store/voice";
import { setAudioMode } from "./device/audioMode";

const addHolds = (change) =>
  voiceStore.setState(({ holdCount }) => ({ holdCount: holdCount + change }));

/** Borrows the microphone for a recording: a voice room is muted until the returned function is called. */
export async function holdMicrophone() {
  let isHeld = true;
  async function release() {
    if (!isHeld) return;
    isHeld = false;
    addHolds(-1);
    await prepareToPlay();
  }

  addHolds(1);
  try {
    if (voiceStore.getState().groupId)
      await (await import("./visit")).microphoneSettled();
    await setAudioMode("recording");
  } catch (error) {
    await release();
    throw error;
  }
  return release;
}

/** Makes a note audible on a silenced phone, without disturbing a room or a recording. */
export async function prepareToPlay() {
  if (voiceStore.getState().holdCount === 0) await setAudioMode("playback");
}
