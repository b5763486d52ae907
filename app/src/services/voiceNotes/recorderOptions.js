import { RecordingPresets } from "expo-audio";

/** Speech needs one channel and half the preset's bits. `system` names the preset's own part to apply. */
export const recorderOptions = (system) => ({
  ...RecordingPresets.HIGH_QUALITY,
  ...RecordingPresets.HIGH_QUALITY[system],
  numberOfChannels: 1,
  bitRate: 64_000,
  bitsPerSecond: 64_000,
  isMeteringEnabled: true,
});
