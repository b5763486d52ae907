/** The people whom I have blocked, in the query cache. */
import { api } from "../api";
import { keepOffline } from "../offlineCache";
import { queryClient } from "../queryClient";

const queryKey = ["blocks"];

keepOffline("blocks", { isEssential: true });

export const blocksQuery = {
  queryKey,
  queryFn: async () => (await api.get("/blocks")).items,
};

export const includesPerson = (people, userId) =>
  people.some(({ id }) => id === userId);

export const isBlocked = (userId) =>
  includesPerson(queryClient.getQueryData(queryKey) ?? [], userId);

export async function refreshBlocks() {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.prefetchQuery({ ...blocksQuery, staleTime: 0 });
}
