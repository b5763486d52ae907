/** Between "HH:mm" and the Dates that pickers take. */

/** On a day when no clock changes, so that every time of day exists. */
export const toDate = (clockTime) =>
  new Date(2001, 0, 15, ...clockTime.split(":").map(Number));

export const toClockTime = (date) =>
  [date.getHours(), date.getMinutes()]
    .map((part) => String(part).padStart(2, "0"))
    .join(":");
