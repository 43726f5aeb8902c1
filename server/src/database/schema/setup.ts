import type { AnswerKind } from '@fieldvouch/domain';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { coordinateColumns, instant, recordColumns } from './columns';

const archivableColumns = { ...recordColumns, archivedAt: instant() };
const taskTypeIdColumn = uuid()
  .notNull()
  .references(() => taskTypes.id);

export const teams = pgTable('teams', { ...archivableColumns, name: text().notNull() }, (table) => [
  index().on(table.orgId, table.changeNumber),
]);

export const sites = pgTable(
  'sites',
  {
    ...archivableColumns,
    name: text().notNull(),
    customerName: text().notNull(),
    address: text(),
    ...coordinateColumns,
  },
  (table) => [index().on(table.orgId, table.changeNumber)],
);

export const riskLevels = pgTable(
  'risk_levels',
  {
    ...archivableColumns,
    label: text().notNull(),
    score: integer().notNull(),
    triggersAction: boolean().notNull(),
  },
  (table) => [index().on(table.orgId, table.changeNumber)],
);

export const taskTypes = pgTable(
  'task_types',
  {
    ...archivableColumns,
    name: text().notNull(),
    certificateTitle: text().notNull(),
    version: integer().notNull(),
  },
  (table) => [index().on(table.orgId, table.changeNumber)],
);

/** The name and certificate title that each version had. */
export const taskTypeVersions = pgTable(
  'task_type_versions',
  {
    taskTypeId: taskTypeIdColumn,
    version: integer().notNull(),
    name: text().notNull(),
    certificateTitle: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.taskTypeId, table.version] })],
);

export const stepTemplates = pgTable(
  'step_templates',
  {
    ...recordColumns,
    taskTypeId: taskTypeIdColumn,
    taskTypeVersion: integer().notNull(),
    stepKey: text().notNull(),
    order: integer().notNull(),
    prompt: text().notNull(),
    answerKind: text().$type<AnswerKind>().notNull(),
    required: boolean().notNull(),
    min: doublePrecision(),
    max: doublePrecision(),
    unit: text(),
    allowRisk: boolean().notNull(),
  },
  (table) => [
    index().on(table.orgId, table.changeNumber),
    index().on(table.taskTypeId, table.taskTypeVersion),
  ],
);

export const assetTemplates = pgTable(
  'asset_templates',
  { ...archivableColumns, taskTypeId: taskTypeIdColumn, name: text().notNull() },
  (table) => [index().on(table.orgId, table.changeNumber)],
);

export const assets = pgTable(
  'assets',
  {
    ...archivableColumns,
    siteId: uuid()
      .notNull()
      .references(() => sites.id),
    taskTypeId: taskTypeIdColumn,
    templateId: uuid().references(() => assetTemplates.id),
    name: text().notNull(),
    tag: text().notNull(),
  },
  (table) => [index().on(table.orgId, table.changeNumber), index().on(table.siteId)],
);
