/** How far my messages in each channel are delivered and read. A tick never goes back. */
import { MAX_PAGE_SIZE } from "#protocol/limits";
import { api } from "../api";
import { keepOffline } from "../offlineCache";
import { queryClient } from "../queryClient";

const ROOT = "ticks";
const NONE = { deliveredPosition: 0, readPosition: 0, readCounts: {} };

keepOffline(ROOT, {
  trim: (ticks) => ({
    ...ticks,
    readCounts: Object.fromEntries(
      Object.entries(ticks.readCounts).slice(-MAX_PAGE_SIZE),
    ),
  }),
});

export const ticksKey = (channelId) => [ROOT, channelId];

export const advanceTicks = (
  channelId,
  { deliveredPosition = 0, readPosition = 0, readCounts },
) =>
  queryClient.setQueryData(ticksKey(channelId), (ticks = NONE) => ({
    deliveredPosition: Math.max(ticks.deliveredPosition, deliveredPosition),
    readPosition: Math.max(ticks.readPosition, readPosition),
    readCounts: { ...ticks.readCounts, ...readCounts },
  }));

export const resetTicks = (channelId) =>
  queryClient.setQueryData(ticksKey(channelId), NONE);

/** `from` is the first position whose readers are wanted. After a failure the known ticks stand. */
export const refreshTicks = (channelId, from) =>
  api.get(`/channels/${channelId}/ticks`, { params: { from } }).then(
    (ticks) => advanceTicks(channelId, ticks),
    () => {},
  );

/** `{ status }`, with a `readCount` when the group counts its readers. */
export function tickOf(
  { deliveredPosition, readPosition, readCounts },
  position,
  countsReaders,
) {
  if (countsReaders && readCounts[position] > 0)
    return { status: "read", readCount: readCounts[position] };
  if (position <= readPosition) return { status: "read" };
  return { status: position <= deliveredPosition ? "delivered" : "sent" };
}
