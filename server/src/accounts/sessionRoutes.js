import { MINUTE } from "#protocol/limits";
import * as schemas from "#protocol/schemas/signIn";
import {
  clearSessionCookie,
  demandOwnOrigin,
  setSessionCookie,
} from "../infra/http/credentials.js";

export function addSessionRoutes({ config, http, sessions, providerTokens }) {
  http.route({
    method: "POST",
    url: "/auth/session",
    summary:
      "Trade a provider token for a session, creating the profile the first time",
    isPublic: true,
    limit: { max: 200, per: 10 * MINUTE },
    body: schemas.sessionRequest,
    answer: schemas.session,
    async handle(request, reply) {
      const { useCookie } = request.body;
      if (useCookie) demandOwnOrigin(request, config);
      const { sessionToken, profile } = await sessions.open(
        await providerTokens.redeem(request.body),
      );
      if (!useCookie) return { sessionToken, profile };
      setSessionCookie(reply, sessionToken, config);
      return { profile };
    },
  });

  http.route({
    method: "DELETE",
    url: "/auth/session",
    summary: "Sign out, closing this session's sockets",
    async handle({ session }, reply) {
      await sessions.end(session);
      clearSessionCookie(reply);
    },
  });
}
