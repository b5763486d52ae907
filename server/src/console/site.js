/** What every page and form of the console shares: the moderators-only door, and errors as pages. */
import { fileURLToPath } from "node:url";
import { forbidden, invalid, toRefusal } from "../infra/errors.js";
import { createPages } from "../infra/http/pages.js";

const sendPage = createPages(fileURLToPath(new URL("pages", import.meta.url)));

const when = (time) =>
  `${new Date(time).toISOString().slice(0, 16).replace("T", " ")} UTC`;

export const render = (reply, view, data) =>
  sendPage(reply, view, { query: reply.request.query, when, ...data });

function errorHandler(error, request, reply) {
  const { status, message } =
    error.statusCode < 500
      ? invalid(error.message)
      : toRefusal(error, request.log);
  const { userId, isModerator } = request;
  return render(reply.code(status), "problem", {
    message,
    userId,
    isModerator,
  });
}

export function createSite({ http, accounts }) {
  http.app.decorateRequest("isModerator", false);

  /** Asked on every request, so that revoking the role takes effect at once. */
  async function preParsing(request) {
    request.isModerator = (
      await accounts.profiles.find(request.userId)
    ).isModerator;
    if (!request.isModerator) throw forbidden();
  }

  const add = ({ url, summary, ...route }) =>
    http.route({
      ...route,
      url: `/console${url}`,
      summary: `Moderators only. ${summary}`,
      options: { preParsing, errorHandler },
    });

  return {
    /** `load(request)` resolves to the data of `view`. */
    page: ({ view, load, ...route }) =>
      add({
        ...route,
        method: "GET",
        handle: async (request, reply) =>
          render(reply, view, await load(request)),
      }),

    /** `act(request, reply)` resolves to the console's path to show next, unless it has answered by itself. */
    form: ({ act, ...route }) =>
      add({
        ...route,
        method: "POST",
        async handle(request, reply) {
          const next = await act(request, reply);
          return reply.sent ? reply : reply.redirect(`/console${next}`, 303);
        },
      }),
  };
}
