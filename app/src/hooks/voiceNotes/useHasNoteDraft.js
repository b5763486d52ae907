import { useStore } from "zustand";
import { noteDraftsStore, recordingStore } from "@/store/voiceNotes";

/** Whether a voice note is being recorded in this channel, or waits there to be sent. */
export function useHasNoteDraft(channelId) {
  const isRecording = useStore(
    recordingStore,
    (now) => now.channelId === channelId,
  );
  const hasDraft = useStore(noteDraftsStore, (drafts) =>
    Boolean(drafts[channelId]),
  );
  return isRecording || hasDraft;
}
