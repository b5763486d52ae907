import { useStore } from "zustand";
import { strings } from "@/locales";
import { myId } from "@/store/session";
import { lampsStore } from "@/store/voice";

const nameOn = ({ person }) =>
  person.id === myId() ? strings.voice.you : person.displayName;

const isMine = ({ person }) => person.id === myId();

/** Who is up for talking in a group, in words, or null when nobody is. */
export const useLampWords = (groupId) =>
  useStore(lampsStore, ({ [groupId]: lamps }) =>
    lamps
      ? strings.voice.lampsLit(
          [...lamps].sort((a, b) => isMine(b) - isMine(a)).map(nameOn),
        )
      : null,
  );

/** When my own lamp goes out, if it is lit. */
export const useMyLampEnd = (groupId) =>
  useStore(lampsStore, (lamps) => lamps[groupId]?.find(isMine)?.endsAt);
