/** An account's standing with the platform: suspended, or deleted. */
import { DELETED_NAME } from "#protocol/places";
import { conflict, notFound } from "../infra/errors.js";
import { deleteBlocksOf } from "./blockQueries.js";
import * as queries from "./queries.js";

export const createStanding = ({ db, clock, sessions, profiles, signIn }) => ({
  async setSuspended(userId, isSuspended) {
    const profile = await profiles.find(userId);
    if (!profile) throw notFound();
    if (isSuspended && profile.isModerator)
      throw conflict("A moderator cannot be suspended.");
    await queries.updateUser(db, userId, {
      suspendedAt: isSuspended ? clock.now() : null,
    });
    if (isSuspended) await sessions.endAllOf(userId);
  },

  /**
   * Ends an account in one commit: its sign-ins, its identity and its profile. The nameless row stays
   * as the author of its messages. The same commit notes an erasure, for other areas to follow up.
   */
  async erase(userId, withContent) {
    await db.transaction().execute(async (tx) => {
      const createdAt = clock.now();
      if (
        !(await queries.insertErasure(tx, { userId, withContent, createdAt }))
      )
        return;
      await signIn.forget(tx, userId);
      await queries.updateUser(tx, userId, {
        issuer: null,
        subject: null,
        displayName: DELETED_NAME,
        avatarUrl: null,
        isModerator: false,
        deletedAt: createdAt,
      });
      await queries.deleteSessionsOf(tx, userId);
      await deleteBlocksOf(tx, userId);
    });
    await sessions.endAllOf(userId);
  },

  erasuresBefore: (time) => queries.listErasures(db, time),
  finishErasure: (userId) => queries.deleteErasure(db, userId),
});
