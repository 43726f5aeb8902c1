import { applyActionRow, createActionRecord } from '../changes/actionChanges';
import { canCloseAction } from '../rules/actions';
import { hasRole } from '../rules/roles';
import type { RemedialAction } from '../schemas/jobRecords';
import type { RemedialActionRow } from '../schemas/jobRows';
import { acceptUpsert } from './acceptance';
import { requireAssignee, requireRecord, requireReference, requireRole } from './checks';
import { ItemRejection } from './rejections';
import type { Acceptance, PushContext } from './state';

export function requireOpenAction(action: RemedialAction): void {
  if (action.status === 'closed') {
    throw new ItemRejection('action_closed', `Action is closed: actionId=${action.id}`);
  }
}

function requireClosePermission({ actor }: PushContext, action: RemedialActionRow): void {
  if (!canCloseAction(actor, action)) {
    throw new ItemRejection(
      'not_owner',
      `User is not the owner of the action: actionId=${action.id}, userId=${actor.id}`,
    );
  }
}

function evaluateNewAction(
  context: PushContext,
  row: RemedialActionRow,
  recordedAt: string,
): Acceptance {
  const { store, actor } = context;
  const job = requireRecord(context, 'jobs', row.jobId);
  if (!hasRole(actor, 'supervisor')) requireAssignee(context, job);
  if (row.status === 'closed') requireClosePermission(context, row);
  requireReference(context, 'users', row.ownerUserId);
  requireReference(context, 'risk_levels', row.riskLevelId);
  requireReference(context, 'assets', row.assetId);

  const source = {
    job,
    taskTypeName: requireRecord(context, 'task_types', job.taskTypeId).name,
    steps: [...store.step_templates.values()].filter((step) => step.taskTypeId === job.taskTypeId),
  };
  const action = createActionRecord(row, source, { userId: actor.id, at: recordedAt });
  return acceptUpsert(context, 'remedial_actions', action);
}

export function evaluateRemedialAction(
  context: PushContext,
  row: RemedialActionRow,
  recordedAt: string,
): Acceptance {
  const action = context.store.remedial_actions.get(row.id);
  if (!action) return evaluateNewAction(context, row, recordedAt);

  if (row.status === 'closed') {
    requireClosePermission(context, action);
  } else {
    requireRole(context, 'supervisor');
    requireReference(context, 'users', row.ownerUserId);
  }
  if (row.jobId !== action.jobId) {
    throw new ItemRejection(
      'immutable_field',
      `Action jobId is immutable: actionId=${action.id}, received=${row.jobId}`,
    );
  }
  requireOpenAction(action);

  const updatedAction = applyActionRow(action, row, { userId: context.actor.id, at: recordedAt });
  return {
    ...acceptUpsert(context, 'remedial_actions', updatedAction),
    action: row.status === 'closed' ? 'closed' : 'updated',
  };
}
