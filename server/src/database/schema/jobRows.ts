import type { ActionStatus, AssetResult, SignatureKind } from '@fieldvouch/domain';
import { boolean, date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { coordinateColumns, instant, recordColumns } from './columns';
import { jobs } from './jobs';

const jobRowColumns = {
  ...recordColumns,
  jobId: uuid()
    .notNull()
    .references(() => jobs.id),
  authorId: uuid().notNull(),
};

const versionedRowColumns = {
  ...jobRowColumns,
  jobVersion: integer().notNull(),
  ...coordinateColumns,
};

export const stepAnswers = pgTable(
  'step_answers',
  {
    ...versionedRowColumns,
    stepId: uuid().notNull(),
    value: text().notNull(),
    riskLevelId: uuid(),
    note: text(),
    noActionNote: text(),
    answeredAt: instant().notNull(),
  },
  (table) => [index().on(table.jobId)],
);

export const assetChecks = pgTable(
  'asset_checks',
  {
    ...versionedRowColumns,
    assetId: uuid().notNull(),
    result: text().$type<AssetResult>().notNull(),
    noActionNote: text(),
    checkedAt: instant().notNull(),
  },
  (table) => [index().on(table.jobId)],
);

export const photos = pgTable(
  'photos',
  {
    ...versionedRowColumns,
    jobVersion: integer(),
    stepAnswerId: uuid(),
    assetCheckId: uuid(),
    actionId: uuid(),
    isClosingEvidence: boolean().notNull(),
    takenAt: instant().notNull(),
    remotePath: text(),
  },
  (table) => [index().on(table.jobId), index().on(table.actionId)],
);

export const signatures = pgTable(
  'signatures',
  {
    ...versionedRowColumns,
    kind: text().$type<SignatureKind>().notNull(),
    signerName: text().notNull(),
    svgPath: text().notNull(),
    signedAt: instant().notNull(),
  },
  (table) => [index().on(table.jobId)],
);

export const remedialActions = pgTable(
  'remedial_actions',
  {
    ...jobRowColumns,
    stepAnswerId: uuid(),
    stepKey: text(),
    assetId: uuid(),
    description: text().notNull(),
    riskLevelId: uuid(),
    ownerUserId: uuid()
      .notNull()
      .references(() => users.id),
    due: date().notNull(),
    status: text().$type<ActionStatus>().notNull(),
    closedAt: instant(),
    closedBy: uuid(),
    evidenceNote: text(),
    createdAt: instant().notNull(),
    siteId: uuid().notNull(),
    taskTypeId: uuid().notNull(),
    taskTypeName: text().notNull(),
    stepPrompt: text(),
  },
  (table) => [
    index().on(table.orgId, table.changeNumber),
    index().on(table.jobId),
    index().on(table.ownerUserId, table.status),
  ],
);
