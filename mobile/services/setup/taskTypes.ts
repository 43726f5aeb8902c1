import { isSameName } from '@fieldvouch/domain';
import type { TaskType } from '@fieldvouch/domain';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import {
  selectAssetTemplateChoices,
  selectActiveTaskTypes,
  selectSteps,
} from '@/database/queries/setup';
import { findRecord } from '@/database/records';
import type { ServiceContext } from '../context';
import { FieldError } from '../fieldError';
import { stepDraftSchema } from './formSchemas';
import type { TaskTypeDraft } from './formSchemas';
import { recordSetupChanges } from './setupChanges';
import { isSameDraft } from './taskTypeDrafts';

export function loadTaskTypeDraft(
  database: SqliteDatabase,
  { id, name, certificateTitle, version }: TaskType,
): TaskTypeDraft {
  return {
    id,
    name,
    certificateTitle,
    steps: selectSteps(database, id, version).map((step) => stepDraftSchema.parse(step)),
    assetTemplates: selectAssetTemplateChoices(database, id).map((template) => ({
      id: template.id,
      name: template.name,
    })),
  };
}

/** Returns true when saving `draft` would replace a version that arrived after `baseVersion`. */
export function replacesNewerVersion(
  database: SqliteDatabase,
  draft: TaskTypeDraft,
  baseVersion: number,
): boolean {
  const taskType = findRecord(database, 'task_types', draft.id);
  return (
    taskType !== null &&
    taskType.version > baseVersion &&
    !isSameDraft(draft, loadTaskTypeDraft(database, taskType))
  );
}

/** Saves `draft` as one new version, unless it equals the newest one. */
export function saveTaskType(context: ServiceContext, draft: TaskTypeDraft): void {
  const { database, adapters } = context;
  const savedTaskType = findRecord(database, 'task_types', draft.id);
  if (savedTaskType && isSameDraft(draft, loadTaskTypeDraft(database, savedTaskType))) return;

  const isDuplicate = selectActiveTaskTypes(database).some(
    (taskType) => taskType.id !== draft.id && isSameName(taskType.name, draft.name),
  );
  if (isDuplicate) throw new FieldError('name', 'Another task type has this name');

  const row = {
    ...draft,
    version: (savedTaskType?.version ?? 0) + 1,
    steps: draft.steps.map((step, order) => ({ ...step, id: adapters.createId(), order })),
  };
  recordSetupChanges(context, [{ table: 'task_types', op: 'upsert', row }]);
}
