import { AppState } from "react-native";
import { playbackStore } from "@/store/voiceNotes";
import { whileSignedIn } from "../lifecycle";
import { socket } from "../socket/socket";
import { loadDrafts, unloadDrafts } from "./drafts";
import {
  closeNote,
  loadPlayback,
  rememberPosition,
  unloadPlayback,
} from "./playback";
import { cancelRecording } from "./recording";

socket.on("message.updated", ({ message: { clientId, deletedAt } }) => {
  const playing = playbackStore.getState().note?.message;
  if (deletedAt && clientId === playing?.clientId) closeNote();
});

// The system may end the app without another word.
AppState.addEventListener("change", rememberPosition);

whileSignedIn({
  // Storage that cannot be read must not keep anyone from their chats.
  start: () => Promise.allSettled([loadDrafts(), loadPlayback()]),
  async stop(reason) {
    await cancelRecording();
    unloadPlayback();
    await unloadDrafts(reason);
  },
});
