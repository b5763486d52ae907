import { useQuery } from "@tanstack/react-query";
import { usePagedSearch } from "@/hooks/usePagedSearch";
import { api } from "@/services/api";
import { detailsKey } from "@/services/groups/details";

/** One of a group's short lists: "invites", "categories" or "vouches". */
export const useGroupList = (groupId, list) =>
  useQuery({
    queryKey: detailsKey(groupId, list),
    queryFn: async () => (await api.get(`/groups/${groupId}/${list}`)).items,
  });

/** One of a group's long lists of people: "members" or "bans". */
export const useGroupPeople = (groupId, list, typed = "") =>
  usePagedSearch(
    detailsKey(groupId, list),
    `/groups/${groupId}/${list}`,
    typed,
  );
