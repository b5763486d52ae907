/** Pinning, archiving and ordering: shown at once, saved in order, and taken back if the save fails. */
import { Toast } from "react-native-toast-notifications";
import { inHomeOrder, reordered } from "#protocol/cards";
import { strings } from "@/locales";
import { api } from "../api";
import { refreshCards, updateCards, updateCardsAhead } from "../groups/cards";
import { showToast } from "../toast";

const flagging = (groupId, flags) => ({
  apply: (cards) =>
    inHomeOrder(
      cards.map((card) => (card.id === groupId ? { ...card, ...flags } : card)),
    ),
  save: () => api.patch(`/groups/${groupId}/card`, flags),
});

const ordering = (groupIds) => ({
  apply: (cards) => inHomeOrder(reordered(cards, groupIds)),
  save: () => api.put("/me/card-order", { groupIds }),
});

let lastSave = Promise.resolve();
let lastToastId;

/** One at a time, so that there is never a doubt about what Undo undoes. */
function say(message, action) {
  Toast.hide(lastToastId);
  lastToastId = showToast(message, action);
}

async function make(change, inverse, message) {
  const saving = lastSave.then(change.save);
  lastSave = saving.catch(() => {});
  if (message)
    say(message, {
      label: strings.home.undo,
      onPress: () => make(inverse, change),
    });

  try {
    await updateCardsAhead(change.apply, saving);
  } catch (error) {
    updateCards(inverse.apply);
    refreshCards();
    say(strings.home.notSaved(error.message), {
      label: strings.common.retry,
      onPress: () => make(change, inverse, message),
    });
  }
}

const toggle = (flag) => (card) =>
  make(
    flagging(card.id, { [flag]: !card[flag] }),
    flagging(card.id, { [flag]: card[flag] }),
    strings.home.toggled[flag](card),
  );

export const togglePinned = toggle("pinned");
export const toggleArchived = toggle("archived");

/** Moves one of `cards` to another index. `isQuiet` offers no undo, for a step that is as easily stepped back. */
export function moveCard(cards, from, to, { isQuiet } = {}) {
  const before = cards
    .slice(Math.min(from, to), Math.max(from, to) + 1)
    .map(({ id }) => id);
  const { id: movedId, name } = cards[from];
  const passed = before.filter((id) => id !== movedId);
  const after = from < to ? [...passed, movedId] : [movedId, ...passed];
  make(ordering(after), ordering(before), !isQuiet && strings.home.moved(name));
}
