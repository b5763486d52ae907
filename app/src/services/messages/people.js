/** Keeps the names and avatars in cached messages current. */
import { MAX_PEOPLE_PER_LOOKUP } from "#protocol/messages";
import { api } from "../api";
import { getRuns, updateRuns } from "./history";
import { peopleIn, withPeople } from "./runs";

let renameCount = 0;

const renamePeople = (people, channelId) =>
  updateRuns(channelId, (run) => {
    const renamed = withPeople(run, people);
    const isChanged = renamed.items.some(
      (item, index) => item !== run.items[index],
    );
    return isChanged ? renamed : undefined;
  });

export function receiveRename(person) {
  renameCount += 1;
  renamePeople([person]);
}

/** A rename takes no revision, so one made while this device was away is found only by asking. */
export async function refreshPeople(channelId) {
  const people = getRuns(channelId).flatMap(({ items }) =>
    items.flatMap(peopleIn),
  );
  const ids = [...new Set(people.map(({ id }) => id))];
  if (ids.length === 0) return;
  const countBefore = renameCount;
  const answer = await api
    .post("/people/lookup", { ids: ids.slice(-MAX_PEOPLE_PER_LOOKUP) })
    .catch(() => null);
  // An answer that a rename overtook would undo it.
  if (renameCount !== countBefore) return refreshPeople(channelId);
  if (answer) renamePeople(answer.items, channelId);
}
