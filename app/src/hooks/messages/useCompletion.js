import { useState } from "react";
import { foldForSearch } from "#protocol/text";
import { changeDraft, draftOf } from "@/services/messages/drafts";
import {
  channelPick,
  distinguish,
  personPick,
  wordAt,
} from "@/services/messages/picks";
import { useCustomEmoji } from "./useCustomEmoji";
import { useMentionable } from "./useMentionable";

const MAX_OPTIONS = 5;

/** Enter after ":D" or a lone sign sends the message; it takes a real start of a name to complete one. */
const LETTERS_TO_PRESELECT = { "@": 0, "#": 1, ":": 2 };

function useOptions(card, channel, word) {
  const people = useMentionable(
    channel,
    word?.sign === "@" ? word.query : null,
  );
  const customEmoji = useCustomEmoji(card.id);
  if (!word) return [];

  const candidates = {
    "@": () =>
      people.map((person) => ({
        id: person.id,
        person,
        ...personPick(person),
      })),
    "#": () =>
      card.channels.map((one) => ({ id: one.id, ...channelPick(one) })),
    ":": () =>
      customEmoji.data?.map(({ id, shortcode }) => ({
        id,
        shortcode,
        label: `:${shortcode}:`,
      })),
  };
  const query = foldForSearch(word.query);
  return (candidates[word.sign]() ?? [])
    .map((option) => ({
      ...option,
      at: foldForSearch(option.label).indexOf(query, 1),
    }))
    .filter(({ at }) => at >= 0)
    .sort((a, b) => a.at - b.at)
    .slice(0, MAX_OPTIONS);
}

/** Suggests people, channels and custom emoji for the word at the caret. `onPlaceCaret(index)` follows a choice. */
export function useCompletion({ card, channel, text, caret, onPlaceCaret }) {
  const [choice, setChoice] = useState({});
  const word = wordAt(text, caret);
  const { index, isDismissed } = choice.text === text ? choice : {};
  const options = useOptions(card, channel, isDismissed ? null : word);
  const activeIndex =
    index ?? (word?.query.length >= LETTERS_TO_PRESELECT[word?.sign] ? 0 : -1);

  function choose({ label, markup, person }) {
    const { picks } = draftOf(channel.id);
    const pick = markup
      ? distinguish({ label, markup, person }, picks)
      : { label };
    const head = `${text.slice(0, word.start)}${pick.label} `;
    changeDraft(channel.id, {
      text: head + text.slice(caret).replace(/^ /, ""),
      picks: markup ? [...picks, pick] : picks,
    });
    onPlaceCaret(head.length);
  }

  /** Says whether the key was for the list. */
  function handleKey(key) {
    if (options.length === 0) return false;
    const step = { ArrowDown: 1, ArrowUp: options.length - 1 }[key];
    if (step !== undefined)
      setChoice({
        text,
        index: activeIndex < 0 ? 0 : (activeIndex + step) % options.length,
      });
    else if (key === "Escape") setChoice({ text, isDismissed: true });
    else if (["Enter", "Tab"].includes(key) && options[activeIndex])
      choose(options[activeIndex]);
    else return false;
    return true;
  }

  return { options, activeIndex, choose, handleKey };
}
