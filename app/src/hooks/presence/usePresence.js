import { useStore } from "zustand";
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

export const useIsOpenGroup = (groupId) =>
  useStore(openGroupStore, (open) => open.groupId === groupId);
