import { useQuery } from "@tanstack/react-query";
import { MINUTE } from "#protocol/limits";
import { useCards } from "@/hooks/groups/useCards";
import { api } from "@/services/api";

const countOf = (cards) => cards.length;

/**
 * What an invite in a chat leads to; null when it has expired. Scrolling past it again asks nothing,
 * since looking codes up is rate-limited, but joining or leaving a group does.
 */
export const useInviteCard = (code) =>
  useQuery({
    queryKey: ["invite", code, "card", useCards(countOf).data],
    queryFn: () =>
      api.get(`/invites/${code}`).catch((error) => {
        if (error.status !== 404) throw error;
        return null;
      }),
    staleTime: MINUTE,
  });
