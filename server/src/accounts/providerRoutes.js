/** The built-in provider, as JSON for programs and as a page for people. */
import { MINUTE } from "#protocol/limits";
import * as schemas from "#protocol/schemas/signIn";
import { Refusal } from "../infra/errors.js";
import { demandOwnOrigin } from "../infra/http/credentials.js";
import { byAddress } from "../infra/http/rateLimits.js";
import {
  addProviderPage,
  ATTEMPTS_PER_ADDRESS,
  returnToApp,
  sendPage,
} from "./providerPage.js";

/** In order. An attempt that one refuses is not counted by the next, so one address cannot lock a person out. */
const LIMITS = {
  address: ATTEMPTS_PER_ADDRESS,
  guesser: {
    max: 20,
    per: 10 * MINUTE,
    keyOf: (request) => `${byAddress(request)} ${request.body.username}`,
  },
  username: {
    max: 60,
    per: 10 * MINUTE,
    keyOf: (request) => request.body.username,
  },
};

const FIELD_BY_REFUSAL = { conflict: "username", needs_invite: "invite" };

const errorsByField = ({ issues }) =>
  Object.fromEntries(
    issues.toReversed().map(({ path, message }) => [path[0], message]),
  );

const modeOf = ({ query }) => (query.mode === "create" ? "create" : "login");

export function addProviderRoutes({ config, http, provider }) {
  const limits = Object.entries(LIMITS).map(([name, limit]) =>
    http.createLimit(`sign-in ${name}`, limit),
  );

  const FORMS = {
    login: { schema: schemas.login, submit: provider.logIn },
    create: { schema: schemas.newAccount, submit: provider.createAccount },
  };

  async function attempt(form, request, reply) {
    for (const limit of limits) await limit(request, reply);
    return form.submit(request.body);
  }

  for (const [url, form, summary] of [
    [
      "/auth/provider/accounts",
      FORMS.create,
      "Create an account with the built-in provider",
    ],
    ["/auth/provider/login", FORMS.login, "Sign in with the built-in provider"],
  ]) {
    const handle = (request, reply) => attempt(form, request, reply);
    http.route({
      method: "POST",
      url,
      summary,
      isPublic: true,
      body: form.schema,
      answer: schemas.providerToken,
      handle,
    });
  }

  const show = (request, reply, start, { values = start, errors = {} } = {}) =>
    sendPage(reply, "form", {
      mode: modeOf(request),
      needsInvite: config.needsInvite,
      query: new URLSearchParams(start),
      values,
      errors,
    });

  async function submit(request, reply, start) {
    demandOwnOrigin(request, config);
    const form = FORMS[modeOf(request)];
    const values = request.body ?? {};
    const refuse = (status, errors) =>
      show(request, reply.code(status), start, { values, errors });

    const { success, data, error } = form.schema.safeParse({
      ...values,
      codeChallenge: start.code_challenge,
    });
    if (!success) return refuse(400, errorsByField(error));

    try {
      request.body = data;
      const { token } = await attempt(form, request, reply);
      return returnToApp(reply, start, token);
    } catch (refusal) {
      if (!(refusal instanceof Refusal)) throw refusal;
      const field = FIELD_BY_REFUSAL[refusal.code] ?? "form";
      return refuse(refusal.status, { [field]: refusal.message });
    }
  }

  addProviderPage(http, { show, submit });
}
