import { useMutation, useQuery } from "@tanstack/react-query";
import { api } from "@/services/api";
import { queryClient, refreshQueries } from "@/services/queryClient";

export const useTickets = () =>
  useQuery({
    queryKey: ["tickets"],
    queryFn: async () => (await api.get("/tickets")).items,
  });

export const useTicket = (ticketId) =>
  useQuery({
    queryKey: ["tickets", ticketId],
    queryFn: () => api.get(`/tickets/${encodeURIComponent(ticketId)}`),
  });

/** Posts a form to a route that answers with a ticket, which is cached by the time that `onDone` gets it. */
export const useTicketPost = (path, onDone, meta) =>
  useMutation({
    mutationFn: (values) => api.post(path, values),
    onSuccess(ticket) {
      queryClient.setQueryData(["tickets", ticket.id], ticket);
      refreshQueries({ queryKey: ["tickets"], exact: true });
      onDone?.(ticket);
    },
    meta,
  });
