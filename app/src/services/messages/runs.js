/**
 * A run is a stretch of a channel with no gaps: `{ items, hasOlder, hasNewer, revision }`, complete up to
 * `revision`. These return a changed copy, in which every untouched message is the same object.
 */
import { MAX_PAGE_SIZE } from "#protocol/limits";
import { quoteOf } from "#protocol/messages";

const isNewer = (incoming, known) => incoming?.revision > known.revision;

/** Takes in new and changed messages. One outside the run changes only the quotes of it. */
export function withMessages(run, messages) {
  const byId = new Map(messages.map((message) => [message.id, message]));
  const items = [...run.items];
  for (const message of [...messages].sort((a, b) => a.position - b.position)) {
    const isNext = message.position === (items.at(-1)?.position ?? 0) + 1;
    if (isNext && !run.hasNewer) items.push(message);
  }

  const renew = (known) => {
    const changed = byId.get(known.id);
    const message = isNewer(changed, known) ? changed : known;
    const original = byId.get(message.parentId);
    return original && isNewer(original, message.parent)
      ? { ...message, parent: quoteOf(original) }
      : message;
  };
  return { ...run, items: items.map(renew) };
}

/** A page may be older than changes that the run passed over, so the cursor goes back to it. */
export const withPage = (run, page, side) => ({
  ...run,
  revision: Math.min(run.revision, page.revision),
  ...(side === "older"
    ? { items: [...page.items, ...run.items], hasOlder: page.hasOlder }
    : { items: [...run.items, ...page.items], hasNewer: page.hasNewer }),
});

export const withOnlyNewest = (run) =>
  run.items.length > MAX_PAGE_SIZE
    ? { ...run, items: run.items.slice(-MAX_PAGE_SIZE), hasOlder: true }
    : run;

export const peopleIn = ({ author, mentioned, parent }) => [
  author,
  ...mentioned,
  ...(parent ? peopleIn(parent) : []),
];

/** Gives everyone in `people` their current name and avatar. */
export function withPeople(run, people) {
  const byId = new Map(people.map((person) => [person.id, person]));
  const current = (person) => byId.get(person.id) ?? person;
  const isOutdated = (person) =>
    current(person).displayName !== person.displayName ||
    current(person).avatarUrl !== person.avatarUrl;
  const rename = (message) => ({
    ...message,
    author: current(message.author),
    mentioned: message.mentioned.map(current),
    ...(message.parent && { parent: rename(message.parent) }),
  });

  return {
    ...run,
    items: run.items.map((message) =>
      peopleIn(message).some(isOutdated) ? rename(message) : message,
    ),
  };
}
