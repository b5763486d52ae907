const DATE = { month: "short", day: "numeric" };
const DAY_ONLY = new Intl.DateTimeFormat(undefined, DATE);
const DAY_AND_TIME = new Intl.DateTimeFormat(undefined, {
  ...DATE,
  hour: "numeric",
  minute: "2-digit",
});

const onOneLine = (format) => (time) =>
  format.format(new Date(time)).replace(/ /g, "\u00a0");

export const formatDate = onOneLine(DAY_ONLY);
export const formatDateTime = onOneLine(DAY_AND_TIME);
