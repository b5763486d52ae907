/** A bubble's pass opens no socket, so its page asks again and again while it is showing. */
import { useMutation, useQuery } from "@tanstack/react-query";
import { useEffect, useRef } from "react";
import { v7 as newClientId } from "uuid";
import { SECOND } from "#protocol/limits";
import { bubbleApiPath } from "#protocol/notifications";
import { useIsOnScreen } from "@/hooks/useIsOnScreen";
import { api } from "@/services/api";
import { refreshQueries } from "@/services/queryClient";

const REFRESH_INTERVAL = 2 * SECOND;

const keyOf = (channelId) => ["bubble", channelId];

export const hasEnded = ({ error }) => error?.status === 404;

export function useBubbleChat(channelId) {
  const path = bubbleApiPath(channelId);
  const isOnScreen = useIsOnScreen();
  const query = useQuery({
    queryKey: keyOf(channelId),
    queryFn: () => api.get(path),
    refetchInterval: ({ state }) => !hasEnded(state) && REFRESH_INTERVAL,
  });
  const messageId = query.data?.items.at(-1)?.id;

  useEffect(() => {
    // The next message marks this one too.
    if (messageId && isOnScreen)
      api.post(`${path}/read`, { messageId }).catch(() => {});
  }, [path, messageId, isOnScreen]);

  return query;
}

/** Sending the same text again after a failure uses the same id, in case the first did arrive. */
export function useBubbleSend(channelId) {
  const unsent = useRef(null);
  return useMutation({
    async mutationFn(text) {
      if (unsent.current?.text !== text)
        unsent.current = { clientId: newClientId(), text };
      await api.post(`${bubbleApiPath(channelId)}/messages`, unsent.current);
      unsent.current = null;
    },
    onSuccess: () => void refreshQueries({ queryKey: keyOf(channelId) }),
  });
}
