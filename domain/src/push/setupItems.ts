import type { ArchivableTable } from '../api/push';
import { createTaskTypeRecords } from '../changes/taskTypeChanges';
import type { User } from '../schemas/setupRecords';
import type {
  AssetRow,
  RiskLevelRow,
  SiteRow,
  TaskTypeRow,
  TeamRow,
  UserRow,
} from '../schemas/setupRows';
import { acceptUpsert } from './acceptance';
import { requireRecord, requireReference, requireRole } from './checks';
import { ItemRejection } from './rejections';
import { createWrite } from './state';
import type { Acceptance, PushContext } from './state';

/** An edit leaves an archived record archived. */
function getArchivedAt({ store }: PushContext, table: ArchivableTable, id: string): string | null {
  return store[table].get(id)?.archivedAt ?? null;
}

export function evaluateArchive(
  context: PushContext,
  table: ArchivableTable,
  id: string,
): Acceptance {
  requireRole(context, 'admin');
  const record = requireRecord(context, table, id);
  const archivedRecord = { ...record, archivedAt: record.archivedAt ?? context.now };
  return { ...acceptUpsert(context, table, archivedRecord), action: 'archived' };
}

export function evaluateTeam(context: PushContext, row: TeamRow): Acceptance {
  requireRole(context, 'admin');
  const archivedAt = getArchivedAt(context, 'teams', row.id);
  return acceptUpsert(context, 'teams', { ...row, archivedAt });
}

export function evaluateSite(context: PushContext, row: SiteRow): Acceptance {
  requireRole(context, 'admin');
  const archivedAt = getArchivedAt(context, 'sites', row.id);
  return acceptUpsert(context, 'sites', { ...row, archivedAt });
}

export function evaluateRiskLevel(context: PushContext, row: RiskLevelRow): Acceptance {
  requireRole(context, 'admin');
  const existing = context.store.risk_levels.get(row.id);
  if (existing && existing.score !== row.score) {
    throw new ItemRejection(
      'immutable_field',
      `Risk level score is immutable: id=${row.id}, expected=${existing.score}, received=${row.score}`,
    );
  }
  return acceptUpsert(context, 'risk_levels', { ...row, archivedAt: existing?.archivedAt ?? null });
}

export function evaluateAsset(context: PushContext, row: AssetRow): Acceptance {
  if (context.store.assets.has(row.id)) requireRole(context, 'admin');
  requireReference(context, 'sites', row.siteId);
  requireReference(context, 'task_types', row.taskTypeId);
  requireReference(context, 'asset_templates', row.templateId);
  const archivedAt = getArchivedAt(context, 'assets', row.id);
  return acceptUpsert(context, 'assets', { ...row, archivedAt });
}

/** Returns true when no active administrator remains in `users` once `row` is applied. */
export function removesLastAdministrator(users: User[], row: UserRow): boolean {
  const updatedUsers = users.map((user) => (user.id === row.id ? row : user));
  return !updatedUsers.some((user) => user.active && user.role === 'admin');
}

export function evaluateUser(context: PushContext, row: UserRow): Acceptance {
  requireRole(context, 'admin');
  const user = requireRecord(context, 'users', row.id);
  for (const teamId of row.teamIds) requireReference(context, 'teams', teamId);
  if (removesLastAdministrator([...context.store.users.values()], row)) {
    throw new ItemRejection(
      'last_administrator',
      `Last active administrator cannot be demoted or deactivated: userId=${row.id}`,
    );
  }
  const formerTeamIds = [...user.formerTeamIds, ...user.teamIds].filter(
    (teamId) => !row.teamIds.includes(teamId),
  );
  return acceptUpsert(context, 'users', { ...user, ...row, formerTeamIds });
}

function requireUnusedTemplateIds({ store }: PushContext, row: TaskTypeRow): void {
  const reusedTemplate =
    row.steps.find(({ id }) => store.step_templates.has(id)) ??
    row.assetTemplates.find(
      ({ id }) => (store.asset_templates.get(id)?.taskTypeId ?? row.id) !== row.id,
    );
  if (reusedTemplate) {
    throw new ItemRejection(
      'invalid_value',
      `Template id belongs to another version or task type: id=${reusedTemplate.id}`,
    );
  }
}

export function evaluateTaskType(context: PushContext, row: TaskTypeRow): Acceptance {
  const { store, now } = context;
  requireRole(context, 'admin');
  const expectedVersion = (store.task_types.get(row.id)?.version ?? 0) + 1;
  if (row.version !== expectedVersion) {
    throw new ItemRejection(
      'task_type_version_mismatch',
      `Task type version mismatch: taskTypeId=${row.id}, expected=${expectedVersion}, received=${row.version}`,
    );
  }
  requireUnusedTemplateIds(context, row);

  const existingTemplates = [...store.asset_templates.values()].filter(
    (template) => template.taskTypeId === row.id,
  );
  const { taskType, steps, assetTemplates } = createTaskTypeRecords(row, existingTemplates, now);
  const archivedAt = getArchivedAt(context, 'task_types', row.id);
  const { action, writes } = acceptUpsert(context, 'task_types', { ...taskType, archivedAt });
  return {
    action,
    writes: [
      ...writes,
      ...steps.map((step) => createWrite(store, 'step_templates', step.id, step)),
      ...assetTemplates.map((template) =>
        createWrite(store, 'asset_templates', template.id, template),
      ),
    ],
  };
}
