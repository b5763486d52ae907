/** What is fetched of a group beyond its card: members, bans, invites, categories and vouches. */
import { refreshQueries } from "../queryClient";

/** Each further argument narrows the key: `detailsKey(groupId, "members")`. */
export const detailsKey = (...path) => ["place", ...path];

/** Fetches again whatever of it is on screen. */
export const refreshDetails = (...path) =>
  refreshQueries({ queryKey: detailsKey(...path) });
