/** My levels, quiet hours and screenshot alerts in the query cache. */
import { api } from "../api";
import { keepOffline } from "../offlineCache";
import { queryClient } from "../queryClient";

const queryKey = ["notificationSettings"];

keepOffline("notificationSettings");

export const settingsQuery = {
  queryKey,
  queryFn: () => api.get("/notifications/settings"),
};

export const deviceTimeZone = () =>
  Intl.DateTimeFormat().resolvedOptions().timeZone;

export const showSettings = (settings) =>
  void queryClient.setQueryData(queryKey, settings);

export const saveSettings = (changes) =>
  api.patch("/notifications/settings", changes).then(showSettings);

export const saveLevel = ({ groupId, ...choice }) =>
  api.put(`/groups/${groupId}/notify-level`, choice).then(showSettings);

/** Quiet hours travel with the person: they take the time zone of the device that connected last. */
export async function refreshSettings() {
  const { quietHours } = await queryClient.fetchQuery({
    ...settingsQuery,
    staleTime: 0,
  });
  const timeZone = deviceTimeZone();
  if (quietHours && quietHours.timeZone !== timeZone)
    await saveSettings({ quietHours: { ...quietHours, timeZone } });
}
