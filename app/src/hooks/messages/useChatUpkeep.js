import { useEffect } from "react";
import { useConnectionStatus } from "@/hooks/useConnectionStatus";
import { shortenHistory } from "@/services/messages/history";
import { refreshPeople } from "@/services/messages/people";
import { refreshTicks } from "@/services/messages/ticks";

/** Fetches what an open chat shows beside its messages, on opening and after each gap in the link. */
export function useChatUpkeep(channelId, countReadersFrom) {
  const isOnline = useConnectionStatus() === "online";

  useEffect(() => {
    if (!isOnline) return;
    refreshTicks(channelId);
    refreshPeople(channelId);
  }, [channelId, isOnline]);

  useEffect(() => {
    if (isOnline && countReadersFrom) refreshTicks(channelId, countReadersFrom);
  }, [channelId, isOnline, countReadersFrom]);

  useEffect(() => () => void shortenHistory(channelId), [channelId]);
}
