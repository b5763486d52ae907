import { counted, formatTime } from "../format";

const here = (count) => `${count.toLocaleString("en")} here`;

/** "Ada, Ben, Cleo and 2 others are here", from the first few of `count` people. */
function who(faces, count) {
  const names = faces.map(({ displayName }) => displayName);
  if (count > faces.length) names.push(counted(count - faces.length, "other"));
  const last = names.pop();
  return count === 1
    ? `${last} is here`
    : `${names.join(", ")} and ${last} are here`;
}

export default {
  here,
  who,
  inVoice: (count) => `${count} in voice`,
  more: (count) => `+${count.toLocaleString("en")}`,
  whoIsHere: "Who's here",
  showWho: (count) => `Who's here: ${here(count)}`,
  since: (time, channelName) =>
    `${channelName ? `In #${channelName} · here` : "Here"} since ${formatTime(time)}`,
  showMore: "Show more",
  aloneTitle: "Just you for now",
  aloneHelp: "Everyone else has left. Leave a message for when they are back.",
  hide: "Don't show me as here",
  hideHelp:
    "Hides your face, your typing and your place in the count. Others still see your ticks, and when you join voice.",
};
