import { quoteOf } from "#protocol/messages";
import { toIso } from "../infra/clock.js";
import { distinct } from "../infra/collections.js";
import * as queries from "./queries.js";

/** A stored row as the message that clients get. */
export const toMessage = (
  row,
  { groupId, personOf, attachments = [], parent = null },
) => ({
  id: row.id,
  clientId: row.clientId,
  groupId,
  channelId: row.channelId,
  position: row.position,
  revision: row.revision,
  kind: row.kind,
  authorId: row.authorId,
  author: personOf(row.authorId),
  text: row.text,
  parentId: row.parentId,
  parent,
  mentions: row.mentions ?? [],
  mentioned: row.mentions?.map(personOf) ?? [],
  attachments,
  reactions: row.reactions ?? {},
  createdAt: toIso(row.createdAt),
  editedAt: toIso(row.editedAt ?? null),
  deletedAt: toIso(row.deletedAt ?? null),
});

/** Makes the function that turns rows into messages, looking up their people, files and quotes. */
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

    const complete = (row, parent) =>
      toMessage(row, {
        groupId: groupIds.get(row.channelId),
        personOf: (userId) => people.get(userId),
        attachments: attachments.get(row.id),
        parent,
      });

    const quotes = new Map(
      parentRows.map((row) => [row.id, quoteOf(complete(row))]),
    );
    return rows.map((row) => complete(row, quotes.get(row.parentId)));
  };
