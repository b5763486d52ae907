import { useStore } from "zustand";
import { trayOf } from "@/services/media/tray";
import { trayStore } from "@/store/tray";

export const useTray = (channelId) =>
  useStore(trayStore, () => trayOf(channelId));
