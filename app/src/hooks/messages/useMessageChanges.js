import { useMutation, useMutationState, useQuery } from "@tanstack/react-query";
import { api } from "@/services/api";
import { receiveMessage } from "@/services/messages/history";

const REACTING = "reacting";

const useMessageChange = (mutationFn, options) =>
  useMutation({
    mutationFn,
    onSuccess: (message) => receiveMessage(message),
    ...options,
  });

export const useEditMessage = () =>
  useMessageChange(({ id, text }) => api.patch(`/messages/${id}`, { text }));

export const useDeleteMessage = () =>
  useMessageChange((id) => api.delete(`/messages/${id}`), {
    meta: { isQuiet: true },
  });

/** One at a time, so that a quick second tap cannot overtake the first. */
export const useSetReaction = () =>
  useMessageChange(
    ({ id, emoji, isOn }) => {
      const path = `/messages/${id}/reactions/${encodeURIComponent(emoji)}`;
      return isOn ? api.put(path, {}) : api.delete(path);
    },
    { mutationKey: [REACTING], scope: { id: REACTING } },
  );

/** My reactions that are on their way, oldest first. */
export const usePendingReactions = () =>
  useMutationState({
    filters: { mutationKey: [REACTING], status: "pending" },
    select: ({ state }) => state.variables,
  });

export const useReactors = ({ id, revision }) =>
  useQuery({
    queryKey: ["reactors", id, revision],
    async queryFn() {
      const { items } = await api.get(`/messages/${id}/reactions`);
      return items.flatMap(({ emoji, people }) =>
        people.map((person) => ({ emoji, person })),
      );
    },
  });
