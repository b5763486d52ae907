/** One take from the microphone, with everything that has to be borrowed for it and given back. */
import {
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
} from "expo-audio";
import { holdMicrophone } from "../voice/microphoneHold";
import { yieldToOtherApps } from "./otherApps";
import { createRecorder } from "./recorder";
import { stayAwake } from "./stayAwake";

const SILENCE_DB = -160;

/** Asking again costs a browser a second opening of the microphone, so it looks first. */
export const mayRecord = async () =>
  (await getRecordingPermissionsAsync()).granted ||
  (await requestRecordingPermissionsAsync()).granted;

export async function startTake() {
  const giveBack = await holdMicrophone();
  const letSleep = stayAwake("recording");
  let recorder;

  async function cleanUp() {
    recorder?.release();
    letSleep();
    await giveBack();
    yieldToOtherApps();
  }

  try {
    recorder = createRecorder();
    await recorder.prepareToRecordAsync();
    recorder.record();
  } catch (error) {
    await cleanUp();
    throw error;
  }

  return {
    pause: () => recorder.pause(),
    resume: () => recorder.record(),

    read() {
      const { isRecording, durationMillis, metering } = recorder.getStatus();
      const level = Math.min(1, 10 ** ((metering ?? SILENCE_DB) / 20));
      return { isRecording, elapsedMs: durationMillis, level };
    },

    /** Resolves to the URI of the file. */
    async stop() {
      try {
        await recorder.stop();
        return recorder.uri;
      } finally {
        await cleanUp();
      }
    },
  };
}
