import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useStore } from "zustand";
import PermissionDialog from "@/components/features/media/PermissionDialog";
import { useRecordGesture } from "@/hooks/voiceNotes/useRecordGesture";
import { strings } from "@/locales";
import { sendDraft } from "@/services/voiceNotes/drafts";
import {
  keepRecording,
  sendRecording,
  startRecording,
} from "@/services/voiceNotes/recording";
import { noteDraftsStore, recordingStore } from "@/store/voiceNotes";
import RecordDisc from "./RecordDisc";
import RecorderBar from "./RecorderBar";

/** The end of the composer's row: the microphone disc and, once it is used, the bar beside it. */
const VoiceNoteRecorder = ({ channel: { id: channelId }, fields, onSent }) => {
  const [isDenied, setDenied] = useState(false);
  const draft = useStore(noteDraftsStore, (drafts) => drafts[channelId]);
  const isRecording = useStore(
    recordingStore,
    (now) => now.channelId === channelId,
  );
  const isLocked = useStore(recordingStore, (now) => now.isLocked);
  const isReadyToSend = Boolean(draft) || (isRecording && isLocked);

  const start = async (options) =>
    setDenied(!(await startRecording(channelId, options)));

  const send = () => {
    if (!draft) return sendRecording(fields, onSent);
    sendDraft(channelId, fields);
    onSent?.();
  };

  const gesture = useRecordGesture({
    isReadyToSend,
    onStart: start,
    onSend: send,
  });

  useFocusEffect(
    useCallback(
      () => () => {
        if (recordingStore.getState().channelId === channelId)
          keepRecording(strings.voiceNotes.kept);
      },
      [channelId],
    ),
  );

  return (
    <>
      {(isRecording || draft) && (
        <RecorderBar
          channelId={channelId}
          draft={draft}
          isLocked={isLocked}
          slide={gesture.slide}
        />
      )}
      <RecordDisc
        gesture={gesture}
        isHeld={isRecording && !isReadyToSend}
        isReadyToSend={isReadyToSend}
        onActivate={isReadyToSend ? send : () => start({ isLocked: true })}
      />
      {isDenied && (
        <PermissionDialog need="microphone" onClose={() => setDenied(false)} />
      )}
    </>
  );
};

export default VoiceNoteRecorder;
