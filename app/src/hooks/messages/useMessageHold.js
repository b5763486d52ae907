import { useChat } from "@/context/chat";
import { haptics } from "@/services/device/haptics";

/** What holding a finger on any part of a message does. */
export function useMessageHold(message) {
  const { openDialog } = useChat();
  return () => {
    haptics.lift();
    openDialog({ kind: "menu", message });
  };
}
