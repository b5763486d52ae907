/** The composer shows "@Zoë" and "#plans" where the message holds markup. A pick is one such `{ label, markup }`. */

const CODE = /(```[^]+?```|`[^`]+`)/;
const BEING_COMPLETED = /(?:^|[\s(])([@#:])([^\s@#:]{0,40})$/;
const LONGEST_COMPLETION = 42;

const escapeRegExp = (text) => text.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&");

const outsideCode = (text, change) =>
  text
    .split(CODE)
    .map((piece, index) => (index % 2 === 0 ? change(piece) : piece))
    .join("");

export const personPick = ({ id, displayName }) => ({
  label: `@${displayName}`,
  markup: `<@${id}>`,
});

export const channelPick = ({ id, name }) => ({
  label: `#${name}`,
  markup: `<#${id}>`,
});

/** Namesakes get a number, so that each label means one thing. Returns the pick as it was added. */
export function distinguish(pick, picks) {
  const isTaken = (label) =>
    picks.some(
      (other) => other.label === label && other.markup !== pick.markup,
    );
  let { label } = pick;
  for (let number = 2; isTaken(label); number += 1)
    label = `${pick.label} (${number})`;
  return { ...pick, label };
}

/** Where two picks share a label, the first wins. */
export function toMarkup(text, picks) {
  const used = picks.filter(({ label }) => text.includes(label));
  if (used.length === 0) return text;
  const labels = used
    .map(({ label }) => label)
    .sort((a, b) => b.length - a.length);
  const pattern = new RegExp(
    `(^|[^\\p{L}\\p{N}/])(${labels.map(escapeRegExp).join("|")})(?![\\p{L}\\p{N}_])`,
    "gu",
  );
  return outsideCode(text, (piece) =>
    piece.replace(
      pattern,
      (_, before, label) =>
        before + used.find((pick) => pick.label === label).markup,
    ),
  );
}

/** A stored message as the composer shows it. */
export function toEditable({ text, mentioned }, channels) {
  const picks = [];
  for (const pick of [
    ...mentioned.map(personPick),
    ...channels.map(channelPick),
  ])
    if (text.includes(pick.markup)) picks.push(distinguish(pick, picks));
  const withLabels = (piece) =>
    picks.reduce(
      (done, { markup, label }) => done.split(markup).join(label),
      piece,
    );
  return { text: outsideCode(text, withLabels), picks };
}

/** The `@`, `#` or `:` word that ends at the caret: `{ sign, query, start }`, or null. */
export function wordAt(text, caret) {
  const [, sign, query] =
    BEING_COMPLETED.exec(
      text.slice(Math.max(0, caret - LONGEST_COMPLETION), caret),
    ) ?? [];
  return sign ? { sign, query, start: caret - query.length - 1 } : null;
}
