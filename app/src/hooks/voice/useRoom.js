/** Each of these redraws its caller only for what it picks, so a speaking change redraws one tile. */
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { roomsStore, voiceChoicesStore, voiceStore } from "@/store/voice";

const NOBODY = [];

export const useRoomPeople = (groupId) =>
  useStore(roomsStore, (rooms) => rooms[groupId]?.people ?? NOBODY);

const useParticipants = (groupId, pick) =>
  useStore(
    roomsStore,
    useShallow((rooms) => pick(rooms[groupId]?.participants ?? NOBODY)),
  );

/** Undefined once the person has left. */
export const useParticipant = (groupId, userId) =>
  useParticipants(groupId, (all) => all.find((one) => one.userId === userId));

export const useSpeakingIds = (groupId) =>
  useParticipants(groupId, (all) =>
    all.filter(({ speaking }) => speaking).map(({ userId }) => userId),
  );

export const useVisit = (pick) => useStore(voiceStore, pick);

export const useIsInRoom = (groupId) =>
  useVisit((visit) => visit.groupId === groupId);

export const useVoiceChoice = (pick) => useStore(voiceChoicesStore, pick);
