import * as schemas from "#protocol/schemas/accounts";

export function addRoutes({ http, profiles }) {
  http.route({
    method: "GET",
    url: "/me",
    summary: "My profile",
    answer: schemas.profile,
    handle: ({ userId }) => profiles.find(userId),
  });

  http.route({
    method: "PATCH",
    url: "/me",
    summary: "Change my profile or settings",
    body: schemas.profileChanges,
    answer: schemas.profile,
    handle: ({ userId, body }) => profiles.update(userId, body),
  });
}
