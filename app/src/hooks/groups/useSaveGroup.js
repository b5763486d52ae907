import { useLeaveOnSuccess } from "@/hooks/useLeaveOnSuccess";
import { api } from "@/services/api";
import { useGroupChange } from "./useGroupChange";
import { useOpenPlace } from "./useOpenPlace";

/** Saves a group's form, as a new group when there is no `groupId`, and leads to the Group screen. */
export function useSaveGroup(groupId) {
  const openPlace = useOpenPlace();
  const save = useGroupChange((values) =>
    groupId
      ? api.patch(`/groups/${groupId}`, values)
      : api.post("/groups", values),
  );
  useLeaveOnSuccess(save, (group) => openPlace(group.id));
  return save;
}
