import type {
  Conflict,
  Organisation,
  PushItem,
  PushMessageKind,
  PushPayload,
  SessionUser,
} from '@fieldvouch/domain';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { recordColumns } from './columns';

/** One row: the owner of this database file, and the position of their sync. */
export const account = sqliteTable('account', {
  userId: text().primaryKey(),
  /** As the server last reported it, without any pending local edit. */
  user: text({ mode: 'json' }).$type<SessionUser>().notNull(),
  organisation: text({ mode: 'json' }).$type<Organisation>().notNull(),
  cursor: text(),
  /** Device time at which a pull last reached its final page. */
  lastSyncedAt: text(),
  /** Server time of the last pruning. Null when the next one must check every job. */
  prunedAt: text(),
  /** Device time minus server time at the last pull. */
  clockOffsetMs: integer().notNull().default(0),
});

export const outbox = sqliteTable(
  'outbox',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    item: text({ mode: 'json' }).$type<PushItem>().notNull(),
    rowId: text().notNull(),
    jobId: text(),
    /** The field being typed in. The next autosave of that field replaces an unsent entry. */
    autosaveKey: text(),
    /** The number of requests that carried the item, counted before each is sent. */
    attempts: integer().notNull().default(0),
    /** The `ApiErrorKind` of the last failed request. */
    lastError: text(),
    /** The server's rejection. Null while the entry is pending. */
    conflict: text({ mode: 'json' }).$type<Conflict>(),
    /** The user asked to send the rejected item again. It stays failed until it is accepted. */
    isRetryQueued: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    index('outbox_row_id_index').on(table.rowId),
    index('outbox_job_id_index').on(table.jobId),
  ],
);

/** Photo files that the server does not have yet. */
export const photoUploads = sqliteTable('photo_uploads', {
  photoId: text().primaryKey(),
  jobId: text().notNull(),
  /** Relative to the document directory. */
  localPath: text().notNull(),
  attempts: integer().notNull().default(0),
  /** The `UploadFailure` of the last attempt. */
  lastError: text(),
  lastAttemptAt: text(),
});

export const pushMessages = sqliteTable(
  'push_messages',
  {
    ...recordColumns,
    kind: text().$type<PushMessageKind>().notNull(),
    payload: text({ mode: 'json' }).$type<PushPayload>().notNull(),
    createdAt: text().notNull(),
    isShown: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    index('push_messages_created_at_index').on(table.createdAt),
    index('push_messages_is_shown_index').on(table.isShown, table.createdAt),
  ],
);

/** Values that never leave the phone, such as the current step of a job. */
export const localValues = sqliteTable(
  'local_values',
  {
    key: text().primaryKey(),
    value: text({ mode: 'json' }).notNull(),
    /** When set, the value is deleted together with that job. */
    jobId: text(),
  },
  (table) => [index('local_values_job_id_index').on(table.jobId)],
);
