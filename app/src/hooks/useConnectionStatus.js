import { useStore } from "zustand";
import { connectionStore } from "@/store/connection";

export const useConnectionStatus = () =>
  useStore(connectionStore, ({ status }) => status);
