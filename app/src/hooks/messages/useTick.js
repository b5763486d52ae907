import { skipToken, useQuery } from "@tanstack/react-query";
import { tickOf, ticksKey } from "@/services/messages/ticks";

/** `{ status, readCount }` of one of my messages. Only a change in its own tick redraws the caller. */
export function useTick({ channelId, position, status }, countsReaders) {
  const { data = { status: "sent" } } = useQuery({
    queryKey: ticksKey(channelId),
    queryFn: skipToken,
    select: (ticks) => tickOf(ticks, position, countsReaders),
  });
  return status ? { status } : data;
}
