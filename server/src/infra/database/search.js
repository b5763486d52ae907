/** Searching names that are stored folded, in a `searchName` column. */
import { sql } from "kysely";
import { cleanName, foldForSearch } from "#protocol/text";

export const toSearchName = (text) => cleanName(foldForSearch(text));

/** A row's values, with `searchName` following the column `source` when that is among them. */
export const withSearchName = (values, source) =>
  source in values
    ? { ...values, searchName: toSearchName(values[source]) }
    : values;

/** A condition on `searchName`. LIKE's own wildcards are matched as the characters that they are. */
export function nameContains(typed) {
  const pattern = `%${toSearchName(typed).replace(/[!%_]/g, "!$&")}%`;
  return sql`${sql.ref("searchName")} like ${pattern} escape '!'`;
}
