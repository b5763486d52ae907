/** Deleting an account, and its traces in every area. */
import { MINUTE, SECOND } from "#protocol/limits";
import { deletion } from "#protocol/schemas/accounts";
import { clearSessionCookie } from "../infra/http/credentials.js";

/** Erasing thousands of messages takes longer than the app waits for an answer, so it goes on behind it. */
const LONGEST_WAIT = 5 * SECOND;

export function setUpAccountDeletion(parts) {
  const { http, clock, jobs, log, accounts, groups, media, messages } = parts;
  const { notifications, support, moderation } = parts;

  /** Every step is harmless to repeat. */
  async function removeTraces({ userId, withContent }) {
    await groups.announcePerson(await accounts.profiles.find(userId));
    await groups.ownership.withdrawEverywhere(userId);
    await notifications.forget(userId);
    await support.tickets.forget(userId);
    await moderation.reports.forgetAbout(userId, "member");
    if (!withContent) return media.removeAvatarOf(userId);
    await messages.deleteAllBy(userId);
    await media.removeAllOf(userId);
    await moderation.reports.forgetAbout(userId, "message");
  }

  // A second pass finishes what a crash cut short, and catches requests that were already under way.
  jobs.everyOnOneNode(MINUTE, async function finishErasures() {
    for (const erasure of await accounts.standing.erasuresBefore(
      clock.now() - MINUTE,
    )) {
      await removeTraces(erasure);
      await accounts.standing.finishErasure(erasure.userId);
    }
  });

  http.route({
    method: "DELETE",
    url: "/me",
    summary: "Delete my account at once, ending every sign-in and socket",
    query: deletion,
    async handle({ userId, query: { withContent } }, reply) {
      await accounts.standing.erase(userId, withContent);
      clearSessionCookie(reply);
      // The account is gone whatever happens here, so a failure is left to the second pass.
      const removal = removeTraces({ userId, withContent }).catch((error) =>
        log.error({ err: error }, "could not remove an account's traces"),
      );
      await Promise.race([
        removal,
        new Promise((resolve) => clock.after(LONGEST_WAIT, resolve)),
      ]);
    },
  });
}
