import {
  ASSET_RESULT_LABELS,
  formatAnswerValue,
  formatLimits,
  isDecimal,
  MAX_TEXT_LENGTH,
} from '@fieldvouch/domain';
import type { Asset, AssetCheck, StepAnswer, StepOutcome } from '@fieldvouch/domain';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { findJobDetails } from '@/database/queries/jobs';
import type { JobDetails } from '@/database/queries/jobs';
import { findRecord } from '@/database/records';
import { formatAssetName } from '../assets/jobAssets';

/** Names a step or an asset of a job. With neither, it names a hazard that is on no step. */
export type ActionTarget = { jobId: string; stepId?: string; assetId?: string };

interface StepFinding extends StepOutcome {
  kind: 'step';
  answer: StepAnswer;
}

interface AssetFinding {
  kind: 'asset';
  asset: Asset;
  check: AssetCheck;
}

/** The records that an `ActionTarget` names. */
export type ActionSubject = Pick<JobDetails, 'job' | 'site' | 'taskType'> &
  (StepFinding | AssetFinding | { kind: 'hazard' });

/** Returns null when the phone lacks the job, the step's answer or the asset's check. */
export function findActionSubject(
  database: SqliteDatabase,
  { jobId, stepId, assetId }: ActionTarget,
): ActionSubject | null {
  const details = findJobDetails(database, jobId);
  if (!details) return null;
  const source = { job: details.job, site: details.site, taskType: details.taskType };

  if (stepId !== undefined) {
    const outcome = details.outcomes.find(({ step }) => step.id === stepId);
    if (!outcome?.answer) return null;
    return { ...source, ...outcome, kind: 'step', answer: outcome.answer };
  }
  if (assetId !== undefined) {
    const asset = findRecord(database, 'assets', assetId);
    const check = details.assetChecks.find((assetCheck) => assetCheck.assetId === assetId);
    return asset && check ? { ...source, kind: 'asset', asset, check } : null;
  }
  return { ...source, kind: 'hazard' };
}

export function getSubjectTarget(subject: ActionSubject): ActionTarget {
  return {
    jobId: subject.job.id,
    stepId: subject.kind === 'step' ? subject.step.id : undefined,
    assetId: subject.kind === 'asset' ? subject.asset.id : undefined,
  };
}

function describeAnswer({ step, answer }: StepFinding): string | null {
  if (step.answerKind === 'text') return answer.value;
  if (!isDecimal(answer.value)) return null;
  const reading = `Reading: ${formatAnswerValue(step, answer.value)}`;
  const limits = formatLimits(step);
  return limits === null ? reading : `${reading} (allowed: ${limits})`;
}

/** Returns the default description of an action on `subject`, within the length limit. */
export function describeSubject(subject: ActionSubject): string {
  if (subject.kind === 'hazard') return '';
  if (subject.kind === 'asset') {
    return `${ASSET_RESULT_LABELS[subject.check.result]}: ${formatAssetName(subject.asset)}`;
  }
  const heading = `${subject.result === 'fail' ? 'Failed' : 'Risk found'}: ${subject.step.prompt}`;
  const lines = [heading, describeAnswer(subject), subject.answer.note];
  return lines.filter(Boolean).join('\n').slice(0, MAX_TEXT_LENGTH);
}
