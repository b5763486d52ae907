/** The limits and deadlines of running a place, which the app and the server both follow. */
import { DAY } from "./limits.js";

export const MAX_CATEGORIES_PER_GROUP = 50;
export const MAX_ACTIVE_INVITES = 500;
export const MAX_BLOCKS = 1000;
export const LIST_PAGE_SIZE = 50;

export const PLACE_LENGTH = {
  categoryName: 32,
  search: 50,
  ticketSubject: 100,
  ticketText: 4000,
  reportNote: 1000,
};

export const REPORT_REASONS = ["spam", "abuse", "impersonation", "other"];

export const DELETED_NAME = "Deleted user";

/** A campfire's countdown shows once less than this remains. */
export const COUNTDOWN_FROM = 7 * DAY;

/** How long an ended campfire stays on Home. */
export const AFTERGLOW = DAY;

/** What a group's end (in milliseconds, or null) and its owner mean at the time `now`. */
export function standingOf({ endsAt, ownerId }, now) {
  const sinceEnd = now - (endsAt ?? Infinity);
  const isOwnerless = ownerId === null;
  return {
    state: sinceEnd >= 0 ? "ended" : "active",
    isClosed: isOwnerless || sinceEnd >= 0,
    staysArchived: isOwnerless || sinceEnd >= AFTERGLOW,
  };
}
