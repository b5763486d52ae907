import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { NOBODY, openGroupStore, presenceStore } from "@/store/presence";

const useOfGroup = (groupId, select) =>
  useStore(presenceStore, (groups) => select(groups[groupId] ?? NOBODY));

export const useHereCount = (groupId) =>
  useOfGroup(groupId, ({ count }) => count);

export const useVoiceCount = (groupId) =>
  useOfGroup(groupId, ({ voiceCount }) => voiceCount);

/** The first few to have arrived. */
export const useFaces = (groupId) => useOfGroup(groupId, ({ faces }) => faces);

/** `{ count, faces }` for a channel of the group that I am in. */
export const useChannelPresence = (groupId, channelId) =>
  useOfGroup(groupId, ({ channels }) => channels[channelId] ?? NOBODY);

/** Those of `cards` that have anyone in them, or in their voice room. */
export const useLitCards = (cards) =>
  useStore(
    presenceStore,
    useShallow((groups) =>
      cards.filter(({ id }) => groups[id]?.count || groups[id]?.voiceCount),
    ),
  );

export const useIsOpenGroup = (groupId) =>
  useStore(openGroupStore, (open) => open.groupId === groupId);
