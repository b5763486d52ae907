import { useEffect } from "react";
import { useConnectionStatus } from "@/hooks/useConnectionStatus";
import { useIsOnScreen } from "@/hooks/useIsOnScreen";
import { markRead } from "@/services/messages/unread";

export function useMarkRead(message) {
  const isOnScreen = useIsOnScreen();
  const status = useConnectionStatus();

  useEffect(() => {
    if (message && isOnScreen && status === "online") markRead(message);
  }, [message, isOnScreen, status]);
}
