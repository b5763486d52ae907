/** Each of these redraws its caller only for what it picks, so a speaking change redraws one tile. */
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { strings } from "@/locales";
import { namesOf } from "@/services/voice/names";
import { roomsStore, voiceChoicesStore, voiceStore } from "@/store/voice";

const NOBODY = [];

export const useRoomPeople = (groupId) =>
  useStore(roomsStore, (rooms) => rooms[groupId]?.people ?? NOBODY);

/** Undefined once the person has left. */
export const useParticipant = (groupId, userId) =>
  useStore(
    roomsStore,
    useShallow((rooms) =>
      rooms[groupId]?.participants.find((one) => one.userId === userId),
    ),
  );

/** Who is speaking, in words, or null when nobody is. */
export const useSpeakingWords = (groupId) =>
  useStore(roomsStore, ({ [groupId]: room }) => {
    const speakers = room?.people?.filter(({ id }) =>
      room.participants.some((one) => one.speaking && one.userId === id),
    );
    return speakers?.length > 0
      ? strings.voice.speaking(namesOf(speakers))
      : null;
  });

export const useVisit = (pick) => useStore(voiceStore, pick);

export const useIsInRoom = (groupId) =>
  useVisit((visit) => visit.groupId === groupId);

export const useVoiceChoice = (pick) => useStore(voiceChoicesStore, pick);
