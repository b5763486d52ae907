const DATE = { month: "short", day: "numeric" };
const DAY_ONLY = new Intl.DateTimeFormat(undefined, DATE);
const DAY_AND_TIME = new Intl.DateTimeFormat(undefined, {
  ...DATE,
  hour: "numeric",
  minute: "2-digit",
});

/** Kept on one line. */
export const formatDate = (time) =>
  DAY_ONLY.format(new Date(time)).replace(/ /g, "\u00a0");

export const formatDateTime = (time) => DAY_AND_TIME.format(new Date(time));
