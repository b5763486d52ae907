/** The limits and deadlines of running a place, which the app and the server both follow. */
import { CAMPFIRE_MAX_LIFE, CAMPFIRE_MIN_LIFE, DAY, MINUTE } from "./limits.js";

export const MAX_CATEGORIES_PER_GROUP = 50;
export const MAX_ACTIVE_INVITES = 500;
export const MAX_BLOCKS = 1000;
export const LIST_PAGE_SIZE = 50;
export const MAX_LIST_OFFSET = 100_000;
export const MAX_OPEN_TICKETS = 20;
export const MAX_TICKET_MESSAGES = 200;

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

/** "One hour from now" is a little less by the time that it arrives. */
const FORM_FILLING_SLACK = 5 * MINUTE;

/** Why a new campfire cannot end at `end`, or null when it can. */
export function problemWithEnd(end, now) {
  const life = end - now;
  return life >= CAMPFIRE_MIN_LIFE - FORM_FILLING_SLACK &&
    life <= CAMPFIRE_MAX_LIFE
    ? null
    : "A campfire ends between 1 hour and 90 days from now.";
}

/** Why a group's end cannot move to `end`, or null when it can. */
export function problemWithExtension(end, { endsAt, createdAt }) {
  if (endsAt === null) return "Only a campfire has an end date.";
  if (end < endsAt) return "A campfire can be extended, but not shortened.";
  return end > createdAt + CAMPFIRE_MAX_LIFE
    ? "A campfire ends at most 90 days after it was created."
    : null;
}
