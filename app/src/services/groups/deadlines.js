/** Ends campfires and takes them off Home on time, even while the server cannot say so. */
import { SECOND } from "#protocol/limits";
import { standingOf } from "#protocol/places";
import { serverNow } from "@/store/connection";
import { whileSignedIn } from "../lifecycle";
import { getCards, updateCard } from "./cards";

function applyDeadlines() {
  for (const card of getCards()) {
    if (!card.endsAt || card.staysArchived) continue;
    const standing = standingOf(
      { endsAt: Date.parse(card.endsAt), ownerId: card.ownerId },
      serverNow(),
    );
    if (standing.staysArchived)
      updateCard(card.id, () => ({ ...standing, archived: true }));
    else if (standing.isClosed && !card.isClosed)
      updateCard(card.id, () => standing);
  }
}

let timer;

whileSignedIn({
  start: () => void (timer = setInterval(applyDeadlines, SECOND)),
  stop: () => clearInterval(timer),
});
