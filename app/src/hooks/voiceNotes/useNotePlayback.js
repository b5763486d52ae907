import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { isUnplayed } from "@/services/voiceNotes/notes";
import { pauseNote, playNote, seekNote } from "@/services/voiceNotes/playback";
import { playbackStore } from "@/store/voiceNotes";

/** How one note stands. Only the note in the player redraws as it plays. */
export function useNotePlayback(note) {
  const standing = useStore(
    playbackStore,
    useShallow((now) => {
      const isLoaded = now.note?.key === note.key;
      return {
        isLoaded,
        isPlaying: isLoaded && now.isPlaying,
        isStalled: isLoaded && now.isStalled,
        isUnplayed: isUnplayed(note, now),
        positionMs: isLoaded ? now.positionMs : (now.positions[note.key] ?? 0),
      };
    }),
  );

  return {
    ...standing,
    toggle: () => (standing.isPlaying ? pauseNote() : playNote(note)),
    seek: (ms) => seekNote(note, ms),
  };
}
