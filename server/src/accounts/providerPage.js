/** What the pages of both providers share: how the app starts them, and how they hand back to it. */
import { fileURLToPath } from "node:url";
import { MINUTE } from "#protocol/limits";
import { SIGN_IN_RETURN } from "#protocol/links";
import { providerRequest } from "#protocol/schemas/signIn";
import { createPages } from "../infra/http/pages.js";
import { byAddress } from "../infra/http/rateLimits.js";

export const ATTEMPTS_PER_ADDRESS = {
  max: 120,
  per: 10 * MINUTE,
  keyOf: byAddress,
};

export const sendPage = createPages(
  fileURLToPath(new URL("pages", import.meta.url)),
);

/** Adds `/auth/provider`. Its `show` and `submit` get `(request, reply, start)`, the last being what the app asked for. */
export function addProviderPage(http, { show, submit }) {
  const add = (method, summary, respond) =>
    http.route({
      method,
      url: "/auth/provider",
      summary,
      isPublic: true,
      handle(request, reply) {
        const { success, data } = providerRequest.safeParse(request.query);
        return success
          ? respond(request, reply, data)
          : sendPage(reply.code(400), "unknownRequest", {});
      },
    });

  add(
    "GET",
    "The provider's page; takes `redirect_uri`, `state`, `code_challenge` and optionally `invite`",
    show,
  );
  add("POST", "The provider page's form", submit);
}

export function returnToApp(reply, { redirect_uri: address, state }, token) {
  // In the fragment, the token reaches no server and no log.
  const returnUrl = `${address}#${new URLSearchParams({ code: token, state })}`;
  return address === SIGN_IN_RETURN.web
    ? reply.redirect(returnUrl, 303)
    : sendPage(reply, "returnToApp", { returnUrl });
}
