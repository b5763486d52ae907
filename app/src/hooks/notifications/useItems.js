import { useInfiniteQuery, useMutation } from "@tanstack/react-query";
import { api } from "@/services/api";
import {
  itemsIn,
  itemsQuery,
  refreshItems,
} from "@/services/notifications/items";

const countUnread = (data) => itemsIn(data).filter(({ read }) => !read).length;

export const useItems = () =>
  useInfiniteQuery({ ...itemsQuery, select: itemsIn });

export const useUnreadItemCount = () =>
  useInfiniteQuery({ ...itemsQuery, select: countUnread }).data ?? 0;

/** Takes the ids of some items, or nothing for all of them. */
export const useMarkItemsRead = (meta) =>
  useMutation({
    mutationFn: (ids) => api.post("/notifications/read", { ids }),
    onSuccess: refreshItems,
    meta,
  });
