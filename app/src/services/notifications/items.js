/** The Notifications list in the query cache, as pages. */
import { api } from "../api";
import { keepOffline } from "../offlineCache";
import { queryClient, refreshQueries } from "../queryClient";

const queryKey = ["notifications"];

keepOffline("notifications");

export const itemsQuery = {
  queryKey,
  queryFn: ({ pageParam }) =>
    api.get("/notifications", { params: { before: pageParam } }),
  initialPageParam: null,
  getNextPageParam: ({ next }) => next,
};

export const itemsIn = (data) =>
  data?.pages.flatMap(({ items }) => items) ?? [];

export const refreshItems = () => refreshQueries({ queryKey });

/** Fetches the list again if something has happened to one of its items. */
export function refreshItemsIf(isAffected) {
  const items = itemsIn(queryClient.getQueryData(queryKey));
  if (items.some(isAffected) || queryClient.isFetching({ queryKey }))
    refreshItems();
}
