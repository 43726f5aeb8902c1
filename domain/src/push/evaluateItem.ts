import type { DeleteItem, PushItem, UpsertItem } from '../api/push';
import { evaluateRemedialAction } from './actionItems';
import { evaluateJobDelete, evaluateJobEdit } from './jobEditItems';
import {
  evaluateAssetCheck,
  evaluateJobRowDelete,
  evaluateSignature,
  evaluateStepAnswer,
} from './jobRowItems';
import { evaluateJobTransition } from './jobTransitionItems';
import { evaluatePhoto, evaluatePhotoDelete } from './photoItems';
import { evaluateSchedule, evaluateScheduleDelete } from './scheduleItems';
import {
  evaluateArchive,
  evaluateAsset,
  evaluateRiskLevel,
  evaluateSite,
  evaluateTaskType,
  evaluateTeam,
  evaluateUser,
} from './setupItems';
import type { Acceptance, PushContext } from './state';

function evaluateUpsert(context: PushContext, { table, row, recordedAt }: UpsertItem): Acceptance {
  switch (table) {
    case 'teams':
      return evaluateTeam(context, row);
    case 'users':
      return evaluateUser(context, row);
    case 'sites':
      return evaluateSite(context, row);
    case 'risk_levels':
      return evaluateRiskLevel(context, row);
    case 'task_types':
      return evaluateTaskType(context, row);
    case 'assets':
      return evaluateAsset(context, row);
    case 'schedules':
      return evaluateSchedule(context, row);
    case 'jobs':
      return row.status ? evaluateJobTransition(context, row) : evaluateJobEdit(context, row);
    case 'step_answers':
      return evaluateStepAnswer(context, row);
    case 'asset_checks':
      return evaluateAssetCheck(context, row);
    case 'photos':
      return evaluatePhoto(context, row);
    case 'signatures':
      return evaluateSignature(context, row);
    case 'remedial_actions':
      return evaluateRemedialAction(context, row, recordedAt);
  }
}

function evaluateDelete(context: PushContext, { table, row }: DeleteItem): Acceptance {
  switch (table) {
    case 'schedules':
      return evaluateScheduleDelete(context, row.id);
    case 'jobs':
      return evaluateJobDelete(context, row.id);
    case 'step_answers':
    case 'asset_checks':
      return evaluateJobRowDelete(context, table, row);
    case 'photos':
      return evaluatePhotoDelete(context, row);
    default:
      return evaluateArchive(context, table, row.id);
  }
}

/** Returns the effect of `item` without applying it. Throws `ItemRejection` to reject it. */
export function evaluateItem(context: PushContext, item: PushItem): Acceptance {
  return item.op === 'upsert' ? evaluateUpsert(context, item) : evaluateDelete(context, item);
}
