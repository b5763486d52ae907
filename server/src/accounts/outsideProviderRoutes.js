/** The trip to an outside provider and back. A cookie carries it, so any node can finish what another began. */
import { z } from "zod";
import { MINUTE, SECOND } from "#protocol/limits";
import { providerRequest, typedInvite } from "#protocol/schemas/signIn";
import { Refusal } from "../infra/errors.js";
import {
  cookieOptions,
  demandOwnOrigin,
  originOf,
} from "../infra/http/credentials.js";
import {
  addProviderPage,
  ATTEMPTS_PER_ADDRESS,
  returnToApp,
  sendPage,
} from "./providerPage.js";

const CALLBACK = "/auth/provider/callback";
const COOKIE = "group_chat_sign_in";
const TRIP_LIFE = 30 * MINUTE;

const tripFields = providerRequest.extend({
  providerState: z.string(),
  nonce: z.string(),
  verifier: z.string(),
});

const readTrip = ({ cookies }) =>
  tripFields.safeParse(Object.fromEntries(new URLSearchParams(cookies[COOKIE])))
    .data;

export function addOutsideProviderRoutes({
  config,
  http,
  log,
  provider,
  providerTokens,
  signUpGate,
}) {
  function beginTrip(request, reply, start) {
    const { url, secrets } = provider.begin(
      originOf(request, config) + CALLBACK,
    );
    reply.setCookie(
      COOKIE,
      String(new URLSearchParams({ ...start, ...secrets })),
      {
        ...cookieOptions(request, config),
        path: CALLBACK,
        maxAge: TRIP_LIFE / SECOND,
      },
    );
    return url;
  }

  addProviderPage(http, {
    show: (request, reply, start) =>
      reply.redirect(beginTrip(request, reply, start), 303),

    /** The invite form. The content policy lets no form redirect to another site, so a page moves on. */
    submit(request, reply, start) {
      demandOwnOrigin(request, config);
      const invite = typedInvite.catch("").parse(request.body?.invite);
      const url = beginTrip(request, reply, { ...start, invite });
      return sendPage(reply.header("refresh", `0; url=${url}`), "onward", {
        url,
      });
    },
  });

  async function finishTrip(request, reply) {
    const trip = readTrip(request);
    if (!trip) return sendPage(reply.code(400), "unknownRequest", {});
    reply.clearCookie(COOKIE, { path: CALLBACK });
    const start = providerRequest.parse(trip);
    const query = new URLSearchParams(start);

    try {
      const answerUrl = new URL(request.url, originOf(request, config));
      const identity = await provider.finish(answerUrl, trip);
      if (await provider.isNew(identity))
        await signUpGate.demandInvite(start.invite);
      const { token } = await providerTokens.issue(
        identity,
        start.code_challenge,
      );
      return returnToApp(reply, start, token);
    } catch (error) {
      if (error instanceof Refusal)
        return sendPage(reply.code(error.status), "needsInvite", {
          query,
          values: start,
          errors: start.invite ? { invite: error.message } : {},
        });
      log.warn({ err: error, answer: error.error }, "outside sign-in failed");
      return sendPage(reply.code(400), "notFinished", { query });
    }
  }

  http.route({
    method: "GET",
    url: CALLBACK,
    summary: "Where the outside provider sends people back",
    isPublic: true,
    limit: ATTEMPTS_PER_ADDRESS,
    handle: finishTrip,
  });
}
