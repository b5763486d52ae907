import { useQuery } from "@tanstack/react-query";
import { HOUR } from "#protocol/limits";
import { useMyId } from "@/hooks/accounts/useSession";
import { api } from "@/services/api";
import { useGroupChange } from "./useGroupChange";
import { useOpenPlace } from "./useOpenPlace";

const pathOf = (code) => `/invites/${encodeURIComponent(code)}`;

/** What an invite leads to. Its error has the code "invite_expired" when it leads nowhere. */
export const useInvitePreview = (code) =>
  useQuery({
    queryKey: ["invite", code, useMyId()],
    queryFn: () => api.get(pathOf(code)),
  });

export function useJoinByInvite(code) {
  const openPlace = useOpenPlace();
  return useGroupChange(
    () => api.post(`${pathOf(code)}/join`),
    (group) => openPlace(group.id),
  );
}

/** A fresh invite, which is reused for a while so that looking again does not make another. */
export const useNewInvite = (groupId) =>
  useQuery({
    queryKey: ["newInvite", groupId],
    queryFn: () => api.post(`/groups/${groupId}/invites`),
    staleTime: HOUR,
  });
