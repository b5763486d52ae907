/**
 * Explore's index holds every ending of every public name, so that finding text anywhere in a name is a
 * walk along one range of it, already in order, however many groups there are.
 */
import { toSearchName } from "../infra/database/search.js";

/** Where in a name a tail starts, best match first. */
export const RANKS = { name: 0, word: 1, inside: 2 };

/** Folding can make a name much longer, and an index entry has a size limit. */
const MAX_INDEXED = 100;
const COMMON = 200;
const LETTER = /[\p{L}\p{N}]/u;
const AFTER_ANY_TEXT = Buffer.of(0xff);

function tailsOf({ id: groupId, name }) {
  const characters = [...(toSearchName(name) || name)].slice(0, MAX_INDEXED);
  const rankAt = (start) => {
    if (start === 0) return RANKS.name;
    return LETTER.test(characters[start - 1]) ? RANKS.inside : RANKS.word;
  };
  return characters.map((_, start) => ({
    groupId,
    start,
    rank: rankAt(start),
    tail: Buffer.from(characters.slice(start).join("")),
  }));
}

/** Brings the index into line with a group's row. */
export async function reindex(tx, group) {
  await tx.deleteFrom("nameTails").where("groupId", "=", group.id).execute();
  if (group.visibility === "public" && !group.isEndAnnounced)
    await tx.insertInto("nameTails").values(tailsOf(group)).execute();
}

const startsWith = (column, text) => (eb) => {
  const bytes = Buffer.from(text);
  return eb.between(column, bytes, Buffer.concat([bytes, AFTER_ANY_TEXT]));
};

/** How many names have `word`, counting no further than it takes to tell a rare word from a common one. */
export async function commonnessOf(db, word) {
  const tails = db
    .selectFrom("nameTails")
    .select("start")
    .where("rank", "in", Object.values(RANKS))
    .where(startsWith("tail", word))
    .limit(COMMON);
  const { count } = await db
    .selectFrom(tails.as("tails"))
    .select(({ fn }) => fn.countAll().as("count"))
    .executeTakeFirst();
  return count;
}

const otherTails = (eb, text) =>
  eb
    .selectFrom("nameTails as other")
    .select("other.start")
    .whereRef("other.groupId", "=", "found.groupId")
    .where(startsWith("other.tail", text));

/** The ids of open public groups that have `text` at a place of this `rank`, and each of `words` anywhere. */
export const listMatches = (db, { rank, text, words = [], now, limit }) =>
  db
    .selectFrom("nameTails as found")
    .innerJoin("groups", "groups.id", "found.groupId")
    .select("groups.id")
    .where("found.rank", "=", rank)
    .where(startsWith("found.tail", text))
    .where("ownerId", "is not", null)
    .where((eb) =>
      eb.and([
        eb("endsAt", "is", null).or("endsAt", ">", now),
        ...words.map((word) => eb.exists(otherTails(eb, word))),
      ]),
    )
    // A name counts once, at the first place that matches.
    .$if(rank !== RANKS.name, (query) =>
      query.where((eb) =>
        eb.not(
          eb.exists(
            otherTails(eb, text)
              .whereRef("other.start", "<", "found.start")
              .whereRef("other.rank", "<=", "found.rank"),
          ),
        ),
      ),
    )
    .orderBy("found.tail")
    .orderBy("found.groupId")
    .limit(limit)
    .execute();
