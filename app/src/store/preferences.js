/** Choices that belong to this device, whoever is signed in. */
import AsyncStorage from "@react-native-async-storage/async-storage";
import { createStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export const preferencesStore = createStore(
  persist(() => ({ theme: "system" }), {
    name: "preferences",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
