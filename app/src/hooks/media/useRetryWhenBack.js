import { useEffect, useState } from "react";
import { socket } from "@/services/socket/socket";

/** `attempt` goes up when the server is back after `fail()`. As a key, it makes a picture load again. */
export function useRetryWhenBack() {
  const [attempt, setAttempt] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) return;
    const retry = () => {
      setHasFailed(false);
      setAttempt((count) => count + 1);
    };
    socket.on("ready", retry);
    return () => socket.off("ready", retry);
  }, [hasFailed]);

  return { attempt, fail: () => setHasFailed(true) };
}
