import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { can } from "#protocol/permissions";
import { DELETED_NAME } from "#protocol/places";
import { useMyId } from "@/hooks/accounts/useSession";
import { api } from "@/services/api";
import { detailsKey } from "@/services/groups/details";
import { getHistory } from "@/services/messages/history";

/**
 * Whom `q` could mean; nobody when it is null. Those who spoke last come first, which finds the right
 * namesake in a crowd and needs no connection.
 */
export function useMentionable(channel, q) {
  const { groupId } = channel;
  const myId = useMyId();
  const { data: page } = useQuery({
    queryKey: detailsKey(groupId, "members", { q }),
    queryFn: ({ signal }) =>
      api.get(`/groups/${groupId}/members`, { params: { q }, signal }),
    enabled: q !== null,
    placeholderData: keepPreviousData,
  });
  if (q === null) return [];

  const members = (page?.items ?? []).filter(({ role }) =>
    can("channel.view", { role, channel }),
  );
  // Only a whole list tells who has left.
  const mayBeHere = (person) =>
    page?.nextOffset === null
      ? members.some(({ id }) => id === person.id)
      : person.displayName !== DELETED_NAME;
  const speakers = (getHistory(channel.id)?.items ?? [])
    .map(({ author }) => author)
    .filter(mayBeHere)
    .reverse();
  const byId = new Map([...speakers, ...members].map((one) => [one.id, one]));
  byId.delete(myId);
  return [...byId.values()];
}
