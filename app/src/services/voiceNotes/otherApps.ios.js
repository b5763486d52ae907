import { setIsAudioActiveAsync } from "expo-audio";
import { voiceStore } from "@/store/voice";
import { playbackStore } from "@/store/voiceNotes";

/** An iPhone keeps other apps' music down until our audio session ends, which would also end a room's sound. */
export function yieldToOtherApps() {
  const { groupId, holdCount } = voiceStore.getState();
  if (groupId || holdCount > 0 || playbackStore.getState().isPlaying) return;
  setIsAudioActiveAsync(false).catch(() => {});
}
