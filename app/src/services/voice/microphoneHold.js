import { voiceStore } from "@/store/voice";

const addHolds = (change) =>
  voiceStore.setState(({ holdCount }) => ({ holdCount: holdCount + change }));

/** Borrows the microphone for a recording: a voice room is muted until the returned function is called. */
export async function holdMicrophone() {
  let isHeld = true;
  addHolds(1);
  return async () => {
    if (isHeld) addHolds(-1);
    isHeld = false;
  };
}
