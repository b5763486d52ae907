/** Column rules that migrations share. */

export const primary = (column) => column.primaryKey().notNull();
export const required = (column) => column.notNull();
export const defaultsTo = (value) => (column) =>
  column.notNull().defaultTo(value);

/** A row that goes when its parent does. */
export const belongsTo = (table) => (column) =>
  column.notNull().references(`${table}.id`).onDelete("cascade");
