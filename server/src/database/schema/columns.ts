import { bigint, customType, doublePrecision, uuid } from 'drizzle-orm/pg-core';

/** A `timestamptz` that is read and written in the `toISOString` format. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

export const recordColumns = {
  id: uuid().primaryKey(),
  orgId: uuid().notNull(),
  /** The organisation's change number of the transaction that last wrote the row. */
  changeNumber: bigint({ mode: 'number' }).notNull(),
};

export const coordinateColumns = { lat: doublePrecision(), lng: doublePrecision() };
