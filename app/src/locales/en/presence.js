import { formatTime } from "../format";

const here = (count) => `${count.toLocaleString("en")} here`;

export default {
  here,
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
