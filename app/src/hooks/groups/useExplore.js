import { usePagedSearch } from "@/hooks/usePagedSearch";
import { api } from "@/services/api";
import { useGroupChange } from "./useGroupChange";
import { useOpenPlace } from "./useOpenPlace";

export const useExplore = (typed) =>
  usePagedSearch(["explore"], "/explore", typed);

export function useJoinPublic() {
  const openPlace = useOpenPlace();
  return useGroupChange(
    (groupId) => api.post(`/groups/${groupId}/join`),
    (group) => openPlace(group.id),
  );
}
