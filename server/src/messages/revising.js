/** Edits and deletions. A deleted message keeps its position, with nothing in it. */
import { mentionsIn } from "#protocol/markup";
import { EMPTY_MESSAGE } from "#protocol/schemas/messages";
import { forbidden, invalid, notFound } from "../infra/errors.js";
import { findWrittenBy } from "./sweep.js";

/** Enough to keep the database busy, and few enough to let other writes in between. */
const ERASED_AT_ONCE = 20;

export function createRevising({ db, clock, media, revise }) {
  function edit(userId, messageId, text) {
    return revise(messageId, (row, groupAccess) => {
      const { channelId } = row;
      groupAccess.demand(userId, "message.send", { channelId });
      if (row.deletedAt) throw notFound();
      if (row.authorId !== userId || row.kind !== "user") throw forbidden();
      if (text === "" && row.attachmentCount === 0)
        throw invalid(EMPTY_MESSAGE);
      if (text === row.text) return null;
      const mentions = mentionsIn(text).filter(
        (id) => row.mentions?.includes(id) || groupAccess.shows(id, channelId),
      );
      return { text, mentions, editedAt: clock.now() };
    });
  }

  async function erase(messageId, authorise) {
    const message = await revise(messageId, (row, groupAccess) => {
      authorise?.(row, groupAccess);
      if (row.deletedAt) return null;
      return {
        text: "",
        parentId: null,
        mentions: null,
        reactions: null,
        attachmentCount: 0,
        editedAt: null,
        deletedAt: clock.now(),
      };
    });
    // Also on a repeat, which then finishes a deletion that a crash cut short.
    await media.removeOf([messageId]);
    return message;
  }

  const remove = (userId, messageId) =>
    erase(messageId, ({ authorId, channelId, kind }, groupAccess) => {
      const action = authorId === userId ? "channel.view" : "message.moderate";
      groupAccess.demand(userId, action, { channelId });
      if (kind !== "user") throw forbidden();
    });

  /** Its channel may be deleted at any moment, which leaves nothing to do. */
  const unlessGone = (error) => {
    if (error.status !== 404) throw error;
  };

  const removeAsModerator = (messageId) => erase(messageId).catch(unlessGone);

  async function deleteAllBy(userId) {
    for await (const written of findWrittenBy(db, userId))
      while (written.length > 0)
        await Promise.all(
          written
            .splice(0, ERASED_AT_ONCE)
            .map(({ id }) => removeAsModerator(id)),
        );
  }

  return {
    edit,
    remove,
    removeAsModerator,
    deleteAllBy,
    /** Sends a message out again, once one of its files has finished converting. */
    renew: (messageId) =>
      revise(messageId, (row) => !row.deletedAt && {}).catch(unlessGone),
  };
}
