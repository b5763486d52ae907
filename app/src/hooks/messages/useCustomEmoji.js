import { useMutation, useQuery } from "@tanstack/react-query";
import { api } from "@/services/api";
import {
  customEmojiQuery,
  refreshCustomEmoji,
} from "@/services/messages/customEmoji";

export const useCustomEmoji = (groupId) => useQuery(customEmojiQuery(groupId));

const useEmojiChange = (groupId, mutationFn) =>
  useMutation({
    mutationFn,
    onSuccess: () => refreshCustomEmoji(groupId),
    meta: { isQuiet: true },
  });

export const useAddEmoji = (groupId) =>
  useEmojiChange(groupId, (emoji) =>
    api.post(`/groups/${groupId}/emoji`, emoji),
  );

export const useRemoveEmoji = (groupId) =>
  useEmojiChange(groupId, (id) => api.delete(`/groups/${groupId}/emoji/${id}`));
