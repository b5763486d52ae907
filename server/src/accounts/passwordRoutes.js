import { MINUTE } from "#protocol/limits";
import * as schemas from "#protocol/schemas/signIn";

export function addPasswordRoutes({ http, passwordChanges }) {
  http.route({
    method: "GET",
    url: "/me/sign-in",
    summary: "My username, if I sign in with a password",
    answer: schemas.signInMethod,
    handle: async ({ userId }) => ({
      username: await passwordChanges.usernameOf(userId),
    }),
  });

  http.route({
    method: "PUT",
    url: "/me/password",
    summary: "Change my password, which signs out my other devices",
    limit: { max: 10, per: 10 * MINUTE },
    body: schemas.passwordChange,
    handle: ({ session, body }) => passwordChanges.change(session, body),
  });
}
