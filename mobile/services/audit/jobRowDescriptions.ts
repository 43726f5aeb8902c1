import { ASSET_RESULT_LABELS, formatAnswerValue } from '@fieldvouch/domain';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { findRecord } from '@/database/records';
import { formatAssetName } from '../assets/jobAssets';
import { formatDate } from '../dateFormats';
import { describeField, describeValue } from './auditedChange';
import type { AuditedChange, ChangeDescription } from './auditedChange';

const PHOTO_SUMMARIES: Record<string, string> = {
  deleted: 'Deleted a photo',
  uploaded: 'Sent a photo to the office',
};

const ACTION_SUMMARIES: Record<string, string> = {
  created: 'Raised an action',
  closed: 'Closed an action',
};

/** A rejected answer or check replaced nothing, so it reads as recorded rather than changed. */
function getRecordingVerb({ action, previous }: AuditedChange): string {
  if (action === 'deleted') return 'Deleted';
  return Object.keys(previous).length === 0 ? 'Recorded' : 'Changed';
}

function describeRisk(database: SqliteDatabase, change: AuditedChange): string | null {
  return describeField(
    'Risk',
    change,
    ({ riskLevelId = null }) => findRecord(database, 'risk_levels', riskLevelId)?.label,
  );
}

function describeStep(database: SqliteDatabase, stepId: string | null = null): string | null {
  return describeValue('Step', findRecord(database, 'step_templates', stepId)?.prompt);
}

function describeAsset(database: SqliteDatabase, assetId: string | null = null): string | null {
  const asset = findRecord(database, 'assets', assetId);
  return describeValue('Asset', asset && formatAssetName(asset));
}

export function describeAnswerChange(
  database: SqliteDatabase,
  change: AuditedChange,
): ChangeDescription {
  const step = findRecord(database, 'step_templates', change.values.stepId ?? null);
  return {
    summary: `${getRecordingVerb(change)} an answer`,
    details: [
      describeValue('Step', step?.prompt),
      describeField('Answer', change, ({ value = '' }) =>
        step ? formatAnswerValue(step, value) : value,
      ),
      describeRisk(database, change),
      describeField('Note', change, ({ note }) => note),
      describeField('No action needed', change, ({ noActionNote }) => noActionNote),
    ],
  };
}

export function describeAssetCheckChange(
  database: SqliteDatabase,
  change: AuditedChange,
): ChangeDescription {
  return {
    summary: `${getRecordingVerb(change)} an asset check`,
    details: [
      describeAsset(database, change.values.assetId),
      describeField('Result', change, ({ result }) => result && ASSET_RESULT_LABELS[result]),
      describeField('No action needed', change, ({ noActionNote }) => noActionNote),
    ],
  };
}

/** Names the photo's step, asset or action only when the phone holds that row. */
export function describePhotoChange(
  database: SqliteDatabase,
  photoId: string,
  { action, values }: AuditedChange,
): ChangeDescription {
  // The event of an upload does not hold the photo's row.
  const {
    stepAnswerId = null,
    assetCheckId = null,
    actionId = null,
  } = findRecord(database, 'photos', photoId) ?? values;
  return {
    summary: PHOTO_SUMMARIES[action] ?? 'Took a photo',
    details: [
      describeStep(database, findRecord(database, 'step_answers', stepAnswerId)?.stepId),
      describeAsset(database, findRecord(database, 'asset_checks', assetCheckId)?.assetId),
      describeValue('Action', findRecord(database, 'remedial_actions', actionId)?.description),
    ],
  };
}

export function describeSignatureChange({ values }: AuditedChange): ChangeDescription {
  return {
    summary: values.kind === 'approver' ? 'Signed the approval' : 'Signed off the job',
    details: [describeValue('Name', values.signerName)],
  };
}

export function describeActionChange(
  database: SqliteDatabase,
  change: AuditedChange,
): ChangeDescription {
  const { action, values, previous } = change;
  const summary = ACTION_SUMMARIES[action] ?? 'Changed an action';
  // The server ignores the pushed description of an existing action, and a closure's owner and due.
  const description = describeValue('Action', previous.description ?? values.description);
  if (action === 'closed') {
    return { summary, details: [description, describeValue('What was done', values.evidenceNote)] };
  }
  return {
    summary,
    details: [
      description,
      action === 'created' && describeRisk(database, change),
      describeField(
        'Owner',
        change,
        ({ ownerUserId = null }) => findRecord(database, 'users', ownerUserId)?.displayName,
      ),
      describeField('Due', change, ({ due }) => due && formatDate(due)),
    ],
  };
}
