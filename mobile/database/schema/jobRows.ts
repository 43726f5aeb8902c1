import type { ActionStatus, AssetResult, SignatureKind } from '@fieldvouch/domain';
import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { coordinateColumns, recordColumns } from './columns';

const jobRowColumns = { ...recordColumns, jobId: text().notNull(), authorId: text().notNull() };
const versionedRowColumns = {
  ...jobRowColumns,
  jobVersion: integer().notNull(),
  ...coordinateColumns,
};

export const stepAnswers = sqliteTable(
  'step_answers',
  {
    ...versionedRowColumns,
    stepId: text().notNull(),
    value: text().notNull(),
    riskLevelId: text(),
    note: text(),
    noActionNote: text(),
    answeredAt: text().notNull(),
  },
  (table) => [index('step_answers_job_id_index').on(table.jobId)],
);

export const assetChecks = sqliteTable(
  'asset_checks',
  {
    ...versionedRowColumns,
    assetId: text().notNull(),
    result: text().$type<AssetResult>().notNull(),
    noActionNote: text(),
    checkedAt: text().notNull(),
  },
  (table) => [index('asset_checks_job_id_index').on(table.jobId)],
);

export const photos = sqliteTable(
  'photos',
  {
    ...versionedRowColumns,
    jobVersion: integer(),
    stepAnswerId: text(),
    assetCheckId: text(),
    actionId: text(),
    isClosingEvidence: integer({ mode: 'boolean' }).notNull(),
    takenAt: text().notNull(),
    remotePath: text(),
  },
  (table) => [
    index('photos_job_id_index').on(table.jobId),
    // Partial, so that SQLite does not choose it for `action_id is null`, which most photos match.
    index('photos_action_id_index')
      .on(table.actionId)
      .where(sql`action_id is not null`),
  ],
);

export const signatures = sqliteTable(
  'signatures',
  {
    ...versionedRowColumns,
    kind: text().$type<SignatureKind>().notNull(),
    signerName: text().notNull(),
    svgPath: text().notNull(),
    signedAt: text().notNull(),
  },
  (table) => [index('signatures_job_id_index').on(table.jobId)],
);

export const remedialActions = sqliteTable(
  'remedial_actions',
  {
    ...jobRowColumns,
    stepAnswerId: text(),
    stepKey: text(),
    assetId: text(),
    description: text().notNull(),
    riskLevelId: text(),
    ownerUserId: text().notNull(),
    due: text().notNull(),
    status: text().$type<ActionStatus>().notNull(),
    closedAt: text(),
    closedBy: text(),
    evidenceNote: text(),
    createdAt: text().notNull(),
    siteId: text().notNull(),
    taskTypeId: text().notNull(),
    taskTypeName: text().notNull(),
    stepPrompt: text(),
  },
  (table) => [
    index('remedial_actions_job_id_index').on(table.jobId),
    index('remedial_actions_status_index').on(table.status, table.siteId),
    index('remedial_actions_closed_at_index').on(table.closedAt),
  ],
);

export const certificates = sqliteTable('certificates', {
  ...recordColumns,
  jobId: text().notNull().unique(),
  number: text().notNull(),
  pdfPath: text().notNull(),
  publishedAt: text().notNull(),
});
