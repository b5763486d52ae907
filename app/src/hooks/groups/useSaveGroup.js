import { useRef } from "react";
import { useLeaveOnSuccess } from "@/hooks/useLeaveOnSuccess";
import { api } from "@/services/api";
import { serverNow } from "@/store/connection";
import { useGroupChange } from "./useGroupChange";
import { useOpenPlace } from "./useOpenPlace";

const findFounded = async (name, since) =>
  (await api.get("/groups")).items.find(
    (card) =>
      card.role === "owner" &&
      card.name === name &&
      Date.parse(card.createdAt) >= since,
  );

/** Saves a group's form, as a new group when there is no `groupId`, and leads to the Group screen. */
export function useSaveGroup(groupId) {
  const openPlace = useOpenPlace();
  const firstTriedAt = useRef(null);

  /** An earlier try may have lost only its answer. */
  async function create(values) {
    const founded =
      firstTriedAt.current &&
      (await findFounded(values.name, firstTriedAt.current));
    firstTriedAt.current ??= serverNow();
    return founded ?? api.post("/groups", values);
  }

  const save = useGroupChange((values) =>
    groupId ? api.patch(`/groups/${groupId}`, values) : create(values),
  );
  useLeaveOnSuccess(save, (group) => openPlace(group.id));
  return save;
}
