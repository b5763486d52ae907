/** A new group, with its first channel. */
import { HOUR } from "#protocol/limits";
import { group, newGroup } from "#protocol/schemas/groups";

export function setUpFounding({ http, groups, channels }) {
  const foundGroup = (userId, fields) =>
    groups.create(userId, fields, channels.addFirst);

  http.route({
    method: "POST",
    url: "/groups",
    summary: "Create a group, with one channel named `general`",
    limit: { max: 300, per: HOUR },
    body: newGroup,
    answer: group,
    handle: ({ userId, body }) => foundGroup(userId, body),
  });

  return foundGroup;
}
