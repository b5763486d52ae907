/** Notification levels, which the server applies and the settings screens show. */

export const LEVELS = ["all", "mentions", "none"];

/** A group with more members than this starts at "mentions". */
export const LARGE_GROUP_SIZE = 50;

export const NOTIFICATIONS_PAGE_SIZE = 100;

/** `levels` holds a person's choices, by group or channel id. A channel's beats its group's. */
export const levelOf = (levels, { groupId, channelId, memberCount }) =>
  levels[channelId] ??
  levels[groupId] ??
  (memberCount > LARGE_GROUP_SIZE ? "mentions" : "all");
