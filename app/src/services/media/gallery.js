/** A channel's pictures, newest first, and a group's recent GIFs. */
import { api } from "../api";
import { queryClient } from "../queryClient";

const ROOT = "gallery";

export const galleryQuery = (channelId) => ({
  queryKey: [ROOT, channelId],
  queryFn: ({ pageParam }) =>
    api.get(`/channels/${channelId}/media`, { params: { before: pageParam } }),
  initialPageParam: undefined,
  getNextPageParam: ({ items, hasOlder }) =>
    hasOlder ? items.at(-1).id : undefined,
});

export const refreshGallery = (channelId) =>
  queryClient.invalidateQueries({ queryKey: [ROOT, channelId] });

export const recentGifsQuery = (groupId) => ({
  queryKey: ["recentGifs", groupId],
  queryFn: async () => (await api.get(`/groups/${groupId}/gifs`)).items,
});
