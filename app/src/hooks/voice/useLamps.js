import { useStore } from "zustand";
import { strings } from "@/locales";
import { namesOf } from "@/services/voice/names";
import { myId } from "@/store/session";
import { lampsStore } from "@/store/voice";

const isMine = ({ person }) => person.id === myId();

/** Who is up for talking in a group, in words, or null when nobody is. */
export const useLampWords = (groupId) =>
  useStore(lampsStore, ({ [groupId]: lamps }) =>
    lamps
      ? strings.voice.lampsLit(namesOf(lamps.map(({ person }) => person)))
      : null,
  );

/** When my own lamp goes out, if it is lit. */
export const useMyLampEnd = (groupId) =>
  useStore(lampsStore, (lamps) => lamps[groupId]?.find(isMine)?.endsAt);
