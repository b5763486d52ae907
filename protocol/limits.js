/** Sizes and durations that the app and the server both enforce. */

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Text lengths, in characters as a person sees them. */
export const MAX_LENGTH = {
  displayName: 40,
  groupName: 50,
  groupDescription: 300,
  channelName: 32,
  message: 4000,
};

export const MAX_CHANNELS_PER_GROUP = 200;
export const MAX_ATTACHMENTS = 10;
export const MAX_PAGE_SIZE = 200;

/** A client that has missed more changes than this reloads the channel. */
export const MAX_CATCH_UP = 200;
export const MAX_RESUME_CURSORS = 1000;

/** Unread counting stops here, which shows as "99+". */
export const UNREAD_CAP = 100;

export const CAMPFIRE_MIN_LIFE = HOUR;
export const CAMPFIRE_MAX_LIFE = 90 * DAY;
export const INVITE_LIFE = 7 * DAY;

export const REQUEST_TIMEOUT = 15 * SECOND;
export const PING_INTERVAL = 10 * SECOND;
