import { invitePath } from "#protocol/links";
import { sessionStore } from "@/store/session";

const withoutScheme = (url) => url.replace(/^https?:\/\//i, "").toLowerCase();

/** The code in a link to one of this server's invites. Any other link has none. */
export function inviteCodeIn(url) {
  const start = withoutScheme(
    sessionStore.getState().serverUrl + invitePath(""),
  );
  const address = withoutScheme(url);
  if (!address.startsWith(start)) return null;
  return /^([a-z0-9]+)\/?(?:[?#]|$)/
    .exec(address.slice(start.length))?.[1]
    .toUpperCase();
}
