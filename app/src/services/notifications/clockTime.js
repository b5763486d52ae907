/** Between "HH:mm" and the Dates that pickers take. */

/** On a day when no clock changes. This year's, since Hermes gives older dates today's offset from UTC. */
export const toDate = (clockTime) =>
  new Date(
    new Date().getFullYear(),
    0,
    15,
    ...clockTime.split(":").map(Number),
  );

export const toClockTime = (date) =>
  [date.getHours(), date.getMinutes()]
    .map((part) => String(part).padStart(2, "0"))
    .join(":");
