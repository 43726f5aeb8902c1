import type { AssetTemplate, StepTemplate, TaskType } from '../schemas/setupRecords';
import type { TaskTypeRow } from '../schemas/setupRows';

export interface TaskTypeRecords {
  taskType: Omit<TaskType, 'archivedAt'>;
  steps: StepTemplate[];
  assetTemplates: AssetTemplate[];
}

/** Splits one task type version into records. Templates that `row` omits are archived `at`. */
export function createTaskTypeRecords(
  row: TaskTypeRow,
  existingAssetTemplates: AssetTemplate[],
  at: string,
): TaskTypeRecords {
  const { steps, assetTemplates, ...taskType } = row;
  const listedTemplateIds = new Set(assetTemplates.map((template) => template.id));
  const omittedTemplates = existingAssetTemplates.filter(
    (template) => template.archivedAt === null && !listedTemplateIds.has(template.id),
  );
  return {
    taskType,
    steps: steps.map((step) => ({ ...step, taskTypeId: row.id, taskTypeVersion: row.version })),
    assetTemplates: [
      ...assetTemplates.map((template) => ({ ...template, taskTypeId: row.id, archivedAt: null })),
      ...omittedTemplates.map((template) => ({ ...template, archivedAt: at })),
    ],
  };
}
