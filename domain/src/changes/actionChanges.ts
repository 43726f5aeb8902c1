import { getStepAnswerId } from '../rules/ids';
import type { Job, RemedialAction } from '../schemas/jobRecords';
import type { RemedialActionRow } from '../schemas/jobRows';
import type { StepTemplate } from '../schemas/setupRecords';
import type { ChangeOrigin } from './jobChanges';

export interface ActionSource {
  job: Job;
  taskTypeName: string;
  /** Steps of the job's task type, in any version. */
  steps: StepTemplate[];
}

function findSourceStep(row: RemedialActionRow, source: ActionSource): StepTemplate | undefined {
  if (row.stepKey === null && row.stepAnswerId === null) return undefined;
  const matchingSteps = source.steps.filter((step) =>
    row.stepKey === null
      ? getStepAnswerId(row.jobId, step.id) === row.stepAnswerId
      : step.stepKey === row.stepKey,
  );
  return (
    matchingSteps.find((step) => step.taskTypeVersion === source.job.taskTypeVersion) ??
    matchingSteps[0]
  );
}

/** Applies a closure (`row.status` is closed) or an edit of the owner and due date. */
export function applyActionRow(
  action: RemedialAction,
  row: RemedialActionRow,
  origin: ChangeOrigin,
): RemedialAction {
  if (row.status === 'open') return { ...action, ownerUserId: row.ownerUserId, due: row.due };
  return {
    ...action,
    status: 'closed',
    closedAt: row.closedAt ?? origin.at,
    closedBy: origin.userId,
    evidenceNote: row.evidenceNote,
  };
}

export function createActionRecord(
  row: RemedialActionRow,
  source: ActionSource,
  origin: ChangeOrigin,
): RemedialAction {
  const openAction: RemedialAction = {
    ...row,
    status: 'open',
    closedAt: null,
    closedBy: null,
    evidenceNote: null,
    authorId: origin.userId,
    createdAt: origin.at,
    siteId: source.job.siteId,
    taskTypeId: source.job.taskTypeId,
    taskTypeName: source.taskTypeName,
    stepPrompt: findSourceStep(row, source)?.prompt ?? null,
  };
  return applyActionRow(openAction, row, origin);
}
