import { integer, real, text } from 'drizzle-orm/sqlite-core';

export const recordColumns = {
  id: text().primaryKey(),
  /** False until a pull has returned the row. */
  isPulled: integer({ mode: 'boolean' }).notNull().default(false),
};

export const coordinateColumns = { lat: real(), lng: real() };
