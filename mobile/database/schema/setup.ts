import type { AnswerKind, Role } from '@fieldvouch/domain';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { coordinateColumns, recordColumns } from './columns';

const archivableColumns = { ...recordColumns, archivedAt: text() };

export const teams = sqliteTable('teams', { ...archivableColumns, name: text().notNull() });

export const users = sqliteTable('users', {
  ...recordColumns,
  displayName: text().notNull(),
  role: text().$type<Role>().notNull(),
  teamIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  active: integer({ mode: 'boolean' }).notNull(),
  email: text(),
});

export const sites = sqliteTable('sites', {
  ...archivableColumns,
  ...coordinateColumns,
  name: text().notNull(),
  customerName: text().notNull(),
  address: text(),
});

export const riskLevels = sqliteTable('risk_levels', {
  ...archivableColumns,
  label: text().notNull(),
  score: integer().notNull(),
  triggersAction: integer({ mode: 'boolean' }).notNull(),
});

export const taskTypes = sqliteTable('task_types', {
  ...archivableColumns,
  name: text().notNull(),
  certificateTitle: text().notNull(),
  version: integer().notNull(),
});

export const stepTemplates = sqliteTable(
  'step_templates',
  {
    ...recordColumns,
    taskTypeId: text().notNull(),
    taskTypeVersion: integer().notNull(),
    stepKey: text().notNull(),
    order: integer().notNull(),
    prompt: text().notNull(),
    answerKind: text().$type<AnswerKind>().notNull(),
    required: integer({ mode: 'boolean' }).notNull(),
    min: real(),
    max: real(),
    unit: text(),
    allowRisk: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [index('step_templates_version_index').on(table.taskTypeId, table.taskTypeVersion)],
);

export const assetTemplates = sqliteTable('asset_templates', {
  ...archivableColumns,
  taskTypeId: text().notNull(),
  name: text().notNull(),
});

export const assets = sqliteTable(
  'assets',
  {
    ...archivableColumns,
    siteId: text().notNull(),
    taskTypeId: text().notNull(),
    templateId: text(),
    name: text().notNull(),
    tag: text().notNull(),
  },
  (table) => [index('assets_site_id_index').on(table.siteId)],
);
