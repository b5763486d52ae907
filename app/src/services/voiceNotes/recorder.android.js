import { AudioModule } from "expo-audio";
import { recorderOptions } from "./recorderOptions";

export const createRecorder = () =>
  new AudioModule.AudioRecorder(recorderOptions("android"));
