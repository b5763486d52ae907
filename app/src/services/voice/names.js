import { strings } from "@/locales";
import { myId } from "@/store/session";

const isMe = ({ id }) => id === myId();

export const nameOf = (person) =>
  isMe(person) ? strings.voice.you : person.displayName;

/** For a sentence, in which "You" comes first. */
export const namesOf = (people) =>
  [...people].sort((a, b) => isMe(b) - isMe(a)).map(nameOf);
