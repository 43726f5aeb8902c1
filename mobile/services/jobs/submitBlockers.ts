import { findMissingSteps, formatCount } from '@fieldvouch/domain';
import type { Asset, StepTemplate } from '@fieldvouch/domain';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { findJobDetails } from '@/database/queries/jobs';
import type { JobDetails } from '@/database/queries/jobs';
import { findRecord, selectRecords } from '@/database/records';
import { findUndecidedAssetChecks, findUndecidedSteps } from '../actions/actionDecisions';
import { truncateText } from '../textExcerpts';

/** "Undecided" means that it has neither a remedial action nor a "no action" note. */
export interface SubmitBlockers {
  missingSteps: StepTemplate[];
  undecidedSteps: StepTemplate[];
  undecidedAssets: Asset[];
}

export function findSubmitBlockers(database: SqliteDatabase, details: JobDetails): SubmitBlockers {
  const riskLevels = selectRecords(database, 'risk_levels');
  return {
    missingSteps: findMissingSteps(details.outcomes),
    undecidedSteps: findUndecidedSteps(details, riskLevels).map(({ step }) => step),
    undecidedAssets: findUndecidedAssetChecks(details).flatMap(
      ({ assetId }) => findRecord(database, 'assets', assetId) ?? [],
    ),
  };
}

/** Reads the stored job, so that it is correct straight after a save. */
export function isStepUndecided(database: SqliteDatabase, jobId: string, stepId: string): boolean {
  const details = findJobDetails(database, jobId);
  if (!details) return false;
  return findSubmitBlockers(database, details).undecidedSteps.some(({ id }) => id === stepId);
}

/** Returns "“Lid is on”" or "“Lid is on” and 2 other steps". */
function formatNames([firstName = '', ...otherNames]: string[], noun: string): string {
  const quotedName = `“${truncateText(firstName)}”`;
  if (otherNames.length === 0) return quotedName;
  return `${quotedName} and ${formatCount(otherNames.length, `other ${noun}`)}`;
}

export function formatStepNames(steps: StepTemplate[]): string {
  const prompts = steps.map(({ prompt }) => prompt);
  return formatNames(prompts, 'step');
}

/** Returns the text that tells the user what to do first, or null when nothing blocks Submit. */
export function getBlockerMessage(blockers: SubmitBlockers): string | null {
  const { missingSteps, undecidedSteps, undecidedAssets } = blockers;
  if (missingSteps.length > 0) return `Answer ${formatStepNames(missingSteps)} before you submit.`;

  const undecidedNames = [
    ...undecidedSteps.map(({ prompt }) => prompt),
    ...undecidedAssets.map(({ name }) => name),
  ];
  if (undecidedNames.length === 0) return null;
  return `Raise an action for ${formatNames(undecidedNames, 'finding')}, or say why none is needed.`;
}
