import { useQuery } from "@tanstack/react-query";
import { HOUR, INVITE_LIFE } from "#protocol/limits";
import { useMyId } from "@/hooks/accounts/useSession";
import { api } from "@/services/api";
import { serverNow } from "@/store/connection";
import { useDialogChange, useGroupChange } from "./useGroupChange";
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

/** The newest invite if it has most of its life left, so that looking again does not make another. */
export const useFreshInvite = (groupId) =>
  useQuery({
    queryKey: ["freshInvite", groupId],
    async queryFn() {
      const path = `/groups/${groupId}/invites`;
      const [newest] = (await api.get(path)).items;
      const isFresh =
        newest &&
        Date.parse(newest.expiresAt) - serverNow() > INVITE_LIFE - HOUR;
      return isFresh ? newest : api.post(path);
    },
    gcTime: 0,
  });

export const useCreateInvite = (groupId, onDone) =>
  useGroupChange(() => api.post(`/groups/${groupId}/invites`), onDone);

export const useRevokeInvite = (code, onDone) =>
  useDialogChange(() => api.delete(pathOf(code)), onDone);
