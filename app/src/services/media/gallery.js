/** A channel's pictures, newest first, and a group's recent GIFs. */
import { isBlocked } from "../accounts/blocks";
import { api } from "../api";
import { refreshQueries } from "../queryClient";

const ROOT = "gallery";

const withoutBlocked = ({ pages }) =>
  pages
    .flatMap(({ items }) => items)
    .filter((item) => !isBlocked(item.authorId));

export const galleryQuery = (channelId) => ({
  queryKey: [ROOT, channelId],
  queryFn: ({ pageParam }) =>
    api.get(`/channels/${channelId}/media`, { params: { before: pageParam } }),
  initialPageParam: undefined,
  getNextPageParam: ({ items, hasOlder }) =>
    hasOlder ? items.at(-1).id : undefined,
  select: withoutBlocked,
});

/** One channel's, or with none given, every one. Only those on screen are fetched at once. */
export const refreshGallery = (...channelId) =>
  refreshQueries({ queryKey: [ROOT, ...channelId] });

export const recentGifsQuery = (groupId) => ({
  queryKey: ["recentGifs", groupId],
  queryFn: async () => (await api.get(`/groups/${groupId}/gifs`)).items,
});
