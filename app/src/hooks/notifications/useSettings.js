import { useMutation, useQuery } from "@tanstack/react-query";
import {
  saveLevel,
  saveSettings,
  settingsQuery,
} from "@/services/notifications/settings";

export const useSettings = () => useQuery(settingsQuery);

/** Changes that follow each other quickly are saved in order. */
const scope = { id: "notificationSettings" };

export const useSaveSettings = (meta) =>
  useMutation({ mutationFn: saveSettings, scope, meta });

export const useSaveLevel = () => useMutation({ mutationFn: saveLevel, scope });
