import { UNREAD_CAP } from "#protocol/limits";

const TIME = new Intl.DateTimeFormat(undefined, {
  hour: "numeric",
  minute: "2-digit",
});

export const formatTime = (time) => TIME.format(new Date(time));

export const formatUnread = (count) =>
  count >= UNREAD_CAP ? `${UNREAD_CAP - 1}+` : String(count);

export const counted = (count, one, many = `${one}s`) =>
  `${count.toLocaleString("en")} ${count === 1 ? one : many}`;
