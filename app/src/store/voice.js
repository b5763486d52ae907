import AsyncStorage from "@react-native-async-storage/async-storage";
import { createStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** Group id to `{ participants, people, isOutOfReach }`, for every occupied room of my groups. */
export const roomsStore = createStore(() => ({}));

/** Group id to its lit "Up for talking" lamps. */
export const lampsStore = createStore(() => ({}));

export const OUTSIDE = {
  groupId: null,
  /** "joining", "joined" or "reconnecting". */
  status: null,
  muted: true,
  deafened: false,
  isTalkHeld: false,
  isInterrupted: false,
  isTalkingUnheard: false,
  isLinkPoor: false,
  /** "denied" or "failed". */
  microphoneProblem: null,
  routes: { inputs: [], outputs: [] },
};

/** My own stay in a room. `holdCount` counts the recordings that have borrowed the microphone. */
export const voiceStore = createStore(() => ({ ...OUTSIDE, holdCount: 0 }));

/** Whether others see me as muted, by my own choice or not. */
export const isSilenced = ({ muted, deafened, isInterrupted, holdCount }) =>
  muted || deafened || isInterrupted || holdCount > 0;

/** What this device remembers from one room to the next. `volumes` maps user ids to a gain. */
export const voiceChoicesStore = createStore(
  persist(
    () => ({
      joinsMuted: true,
      isPushToTalk: false,
      volumes: {},
      inputId: undefined,
      outputId: undefined,
    }),
    { name: "voice", storage: createJSONStorage(() => AsyncStorage) },
  ),
);
