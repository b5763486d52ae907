/** Notification levels and chat bubbles, as the app and the server both know them. */
import { DAY } from "./limits.js";

export const LEVELS = ["all", "mentions", "none"];

/** A group with more members than this starts at "mentions". */
export const LARGE_GROUP_SIZE = 50;

export const NOTIFICATIONS_PAGE_SIZE = 100;

/** `levels` holds a person's choices, by group or channel id. A channel's beats its group's. */
export const levelOf = (levels, { groupId, channelId, memberCount }) =>
  levels[channelId] ??
  levels[groupId] ??
  (memberCount > LARGE_GROUP_SIZE ? "mentions" : "all");

/** A bubble may be opened long after its notification came. */
export const BUBBLE_TICKET_LIFE = DAY;

export const bubbleApiPath = (channelId) => `/bubbles/${channelId}`;
export const bubblePagePath = (channelId) => `/b/${channelId}`;
