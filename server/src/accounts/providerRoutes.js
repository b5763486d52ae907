/** The built-in provider, as JSON for programs and as a page for people. */
import { fileURLToPath } from "node:url";
import { MINUTE } from "#protocol/limits";
import { SIGN_IN_RETURN } from "#protocol/links";
import * as schemas from "#protocol/schemas/signIn";
import { Refusal } from "../infra/errors.js";
import { demandOwnOrigin } from "../infra/http/credentials.js";
import { createPages } from "../infra/http/pages.js";

const ATTEMPTS_PER_ADDRESS = {
  max: 120,
  per: 10 * MINUTE,
  keyOf: (request) => request.ip,
};
const ATTEMPTS_PER_USERNAME = {
  max: 20,
  per: 10 * MINUTE,
  keyOf: (request) => request.body.username,
};

const sendPage = createPages(fileURLToPath(new URL("pages", import.meta.url)));

const errorsByField = ({ issues }) =>
  Object.fromEntries(
    issues.toReversed().map(({ path, message }) => [path[0], message]),
  );

export function addProviderRoutes({ config, http, provider }) {
  const limitAddress = http.createLimit("sign-in", ATTEMPTS_PER_ADDRESS);
  const limitUsername = http.createLimit("username", ATTEMPTS_PER_USERNAME);

  const FORMS = {
    login: { schema: schemas.login, submit: provider.logIn },
    create: { schema: schemas.newAccount, submit: provider.createAccount },
  };

  async function attempt(form, request, reply) {
    await limitAddress(request, reply);
    await limitUsername(request, reply);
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

  /** Both methods of the page answer a request that the app did not start with the same explanation. */
  const onPage = (handle) => (request, reply) => {
    const { success, data: start } = schemas.providerRequest.safeParse(
      request.query,
    );
    if (!success) return sendPage(reply.code(400), "unknownRequest", {});
    const mode = request.query.mode === "create" ? "create" : "login";
    const showForm = (status, { values = {}, errors = {} } = {}) =>
      sendPage(reply.code(status), "form", {
        mode,
        query: new URLSearchParams(start),
        values,
        errors,
      });
    return handle({ request, reply, start, form: FORMS[mode], showForm });
  };

  async function submitPage({ request, reply, start, form, showForm }) {
    demandOwnOrigin(request, config);
    const values = request.body ?? {};
    const { success, data, error } = form.schema.safeParse({
      ...values,
      codeChallenge: start.code_challenge,
    });
    if (!success)
      return showForm(400, { values, errors: errorsByField(error) });

    try {
      const { token } = await attempt(
        form,
        Object.assign(request, { body: data }),
        reply,
      );
      // In the fragment, the token reaches no server and no log.
      const returnUrl = `${start.redirect_uri}#${new URLSearchParams({ code: token, state: start.state })}`;
      if (start.redirect_uri === SIGN_IN_RETURN.web)
        return reply.redirect(returnUrl, 303);
      return sendPage(reply, "returnToApp", { returnUrl });
    } catch (refusal) {
      if (!(refusal instanceof Refusal)) throw refusal;
      const field = refusal.code === "conflict" ? "username" : "form";
      return showForm(refusal.status, {
        values,
        errors: { [field]: refusal.message },
      });
    }
  }

  const page = { url: "/auth/provider", isPublic: true };
  http.route({
    ...page,
    method: "GET",
    summary:
      "The provider's page; takes `redirect_uri`, `state` and `code_challenge`",
    handle: onPage(({ showForm }) => showForm(200)),
  });
  http.route({
    ...page,
    method: "POST",
    summary: "The provider page's form",
    handle: onPage(submitPage),
  });
}
