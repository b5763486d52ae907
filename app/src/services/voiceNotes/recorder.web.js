import { AudioModule } from "expo-audio";
import { recorderOptions } from "./recorderOptions";

/** The sound is only in the tab's memory until the recording stops. */
const askBeforeLeaving = (event) => event.preventDefault();

/**
 * When a microphone is unplugged the browser stops by itself. expo-audio then misses the sound, and
 * its `stop` never ends, so this one listens for the sound from the start.
 */
class Recorder extends AudioModule.AudioRecorderWeb {
  async prepareToRecordAsync() {
    await super.prepareToRecordAsync();
    this.sound = new Promise((resolve) =>
      this.mediaRecorder.addEventListener("dataavailable", resolve),
    );
    addEventListener("beforeunload", askBeforeLeaving);
  }

  async stop() {
    this.mediaRecorder.stop();
    this.uri = URL.createObjectURL((await this.sound).data);
  }

  release() {
    removeEventListener("beforeunload", askBeforeLeaving);
  }
}

export const createRecorder = () => new Recorder(recorderOptions("web"));
