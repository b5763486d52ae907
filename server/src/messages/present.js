import { quoteOf } from "#protocol/messages";
import { toIso } from "../infra/clock.js";
import { distinct } from "../infra/collections.js";
import * as queries from "./queries.js";

/** Makes the function that turns rows into the messages that clients get. Plain text costs one query, for names. */
export const createPresent =
  ({ db, access, accounts, media }) =>
  async (rows) => {
    const parentRows = await queries.listMessages(
      db,
      distinct(rows.map(({ parentId }) => parentId).filter(Boolean)),
    );
    const involved = [...rows, ...parentRows];
    const people = await accounts.profiles.peopleById(
      involved.flatMap(({ authorId, mentions }) => [
        authorId,
        ...(mentions ?? []),
      ]),
    );
    const withFiles = involved.filter((row) => row.attachmentCount > 0);
    const attachments =
      withFiles.length > 0
        ? await media.attachmentsOf(distinct(withFiles.map(({ id }) => id)))
        : new Map();
    const groupIds = new Map();
    for (const channelId of distinct(rows.map((row) => row.channelId)))
      groupIds.set(channelId, await access.groupIdOf(channelId));

    const toMessage = (row, parent = null) => ({
      id: row.id,
      clientId: row.clientId,
      groupId: groupIds.get(row.channelId),
      channelId: row.channelId,
      position: row.position,
      revision: row.revision,
      kind: row.kind,
      authorId: row.authorId,
      author: people.get(row.authorId),
      text: row.text,
      parentId: row.parentId,
      parent,
      mentions: row.mentions ?? [],
      mentioned: (row.mentions ?? []).map((userId) => people.get(userId)),
      attachments: attachments.get(row.id) ?? [],
      reactions: row.reactions ?? {},
      createdAt: toIso(row.createdAt),
      editedAt: toIso(row.editedAt ?? null),
      deletedAt: toIso(row.deletedAt ?? null),
    });

    const quotes = new Map(
      parentRows.map((row) => [row.id, quoteOf(toMessage(row))]),
    );
    return rows.map((row) => toMessage(row, quotes.get(row.parentId)));
  };
