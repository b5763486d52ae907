import { useMutation, useQuery } from "@tanstack/react-query";
import { api } from "@/services/api";
import { receiveMessage } from "@/services/messages/history";

const useMessageChange = (mutationFn, meta) =>
  useMutation({
    mutationFn,
    onSuccess: (message) => receiveMessage(message),
    meta,
  });

export const useEditMessage = () =>
  useMessageChange(({ id, text }) => api.patch(`/messages/${id}`, { text }));

export const useDeleteMessage = () =>
  useMessageChange((id) => api.delete(`/messages/${id}`), { isQuiet: true });

export const useSetReaction = () =>
  useMessageChange(({ id, emoji, isOn }) => {
    const path = `/messages/${id}/reactions/${encodeURIComponent(emoji)}`;
    return isOn ? api.put(path, {}) : api.delete(path);
  });

export const useReactors = ({ id, revision }) =>
  useQuery({
    queryKey: ["reactors", id, revision],
    queryFn: async () => (await api.get(`/messages/${id}/reactions`)).items,
  });
