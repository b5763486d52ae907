/** What a channel's marks say about each author's ticks, worked out in one pass over them. */

/** The largest value among everyone but one person. Only its holder sees a different one. */
function largestOfOthers(marks, valueOf) {
  let holderId = null;
  let [largest, runnerUp] = [-Infinity, -Infinity];
  for (const mark of marks) {
    const value = valueOf(mark);
    if (value > largest)
      [holderId, largest, runnerUp] = [mark.userId, value, largest];
    else if (value > runnerUp) runnerUp = value;
  }
  return { holderId, without: (id) => (id === holderId ? runnerUp : largest) };
}

/** Marks start where their member came in, which is no receipt. Reading implies delivery. */
function receivedUpTo({ fromPosition, deliveredPosition, readPosition }) {
  const position = Math.max(deliveredPosition, readPosition);
  return position > fromPosition ? position : 0;
}

/**
 * `delivered(authorId)` and `read(authorId)` are the positions up to which that author's messages have the tick.
 * They are the same for all authors but those in `exceptionIds`.
 */
export function progressOf(marks) {
  const furthest = largestOfOthers(marks, receivedUpTo);
  const slowest = largestOfOthers(marks, (mark) => -mark.readPosition);
  const earliest = largestOfOthers(marks, (mark) => -mark.fromPosition);
  return {
    exceptionIds: [furthest.holderId, slowest.holderId, earliest.holderId],
    deliveredForAll: furthest.without(furthest.holderId),
    delivered: (authorId) => Math.max(0, furthest.without(authorId)),
    read(authorId) {
      const position = -slowest.without(authorId);
      // What was sent before anyone else came has had no readers.
      return position > -earliest.without(authorId) ? position : 0;
    },
  };
}

/** How many people besides its author have read each of `messages`, which are in order: a map by position. */
export function countReaders(marks, messages) {
  if (messages.length === 0) return new Map();
  const first = messages[0].position;
  const counts = new Int32Array(messages.at(-1).position - first + 2);
  const slotAfter = (position) =>
    Math.min(counts.length - 1, Math.max(0, position + 1 - first));
  for (const { fromPosition, readPosition } of marks) {
    counts[slotAfter(fromPosition)] += 1;
    counts[slotAfter(readPosition)] -= 1;
  }
  for (let slot = 1; slot < counts.length; slot += 1)
    counts[slot] += counts[slot - 1];

  const markOf = new Map(marks.map((mark) => [mark.userId, mark]));
  return new Map(
    messages.map(({ authorId, position }) => {
      const own = markOf.get(authorId);
      const isCounted =
        own?.fromPosition < position && position <= own.readPosition;
      return [position, counts[position - first] - Number(isCounted)];
    }),
  );
}
