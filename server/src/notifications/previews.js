/** Messages with a `preview`: one short line of plain text, for lists and system notifications. */
export function createPreviews({ messages }) {
  const add = async (list) =>
    list
      .filter(({ deletedAt }) => !deletedAt)
      .map((message) => ({ ...message, preview: message.text }));

  return {
    add,

    /** A map by id, without the messages that are gone. */
    async byIds(ids) {
      const found = ids.length > 0 ? await messages.listByIds(ids) : [];
      return new Map((await add(found)).map((one) => [one.id, one]));
    },
  };
}
