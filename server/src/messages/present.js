import { toIso } from "../infra/clock.js";

/** Makes the function that turns rows into the messages that clients get. */
export const createPresent =
  ({ access, accounts }) =>
  async (rows) => {
    const people = await accounts.profiles.peopleById(
      rows.map(({ authorId }) => authorId),
    );
    return Promise.all(
      rows.map(async (row) => ({
        id: row.id,
        clientId: row.clientId,
        groupId: await access.groupIdOf(row.channelId),
        channelId: row.channelId,
        position: row.position,
        revision: row.revision,
        kind: row.kind,
        authorId: row.authorId,
        author: people.get(row.authorId),
        text: row.text,
        createdAt: toIso(row.createdAt),
      })),
    );
  };
