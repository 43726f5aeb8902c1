import { isSameName } from '@fieldvouch/domain';
import type { AssetTemplate, Job, Photo, RemedialAction } from '@fieldvouch/domain';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { findJobDetails } from '@/database/queries/jobs';
import type { JobDetails } from '@/database/queries/jobs';
import { selectAssetTemplateChoices } from '@/database/queries/setup';
import { findUndecidedAssetChecks } from '../actions/actionDecisions';
import { getJobAccess } from '../jobs/jobAccess';
import { selectJobAssets } from './jobAssets';
import type { JobAsset } from './jobAssets';

export interface ChecklistItem extends JobAsset {
  photos: Photo[];
  /** The actions that this job raised on the asset. */
  actions: RemedialAction[];
  /** True when the check needs an action or a "no action" note and has neither. */
  isUndecided: boolean;
}

export interface AssetChecklist {
  job: Job;
  isAssignee: boolean;
  isEditable: boolean;
  items: ChecklistItem[];
  /** The task type's asset templates for which the site has no asset. */
  unrecordedTemplates: AssetTemplate[];
}

export function selectChecklistItems(
  database: SqliteDatabase,
  details: JobDetails,
): ChecklistItem[] {
  const undecidedAssetIds = findUndecidedAssetChecks(details).map((check) => check.assetId);
  return selectJobAssets(database, details.job).map(({ asset, check }) => ({
    asset,
    check,
    photos: details.photos.filter((photo) => photo.assetCheckId === check?.id),
    actions: details.actions.filter((action) => action.assetId === asset.id),
    isUndecided: undecidedAssetIds.includes(asset.id),
  }));
}

export function findAssetChecklist(database: SqliteDatabase, jobId: string): AssetChecklist | null {
  const details = findJobDetails(database, jobId);
  const access = getJobAccess(database, jobId);
  if (!details || access === 'removed') return null;

  const { job } = details;
  const items = selectChecklistItems(database, details);
  const unrecordedTemplates = selectAssetTemplateChoices(database, job.taskTypeId).filter(
    (template) =>
      !items.some(
        ({ asset }) => asset.templateId === template.id || isSameName(asset.name, template.name),
      ),
  );
  const isAssignee = access === 'assignee';
  const isEditable = isAssignee && job.status === 'in_progress';
  return { job, isAssignee, isEditable, items, unrecordedTemplates };
}

/** Reads the stored job, so that it is correct straight after a save. */
export function isAssetUndecided(
  database: SqliteDatabase,
  jobId: string,
  assetId: string,
): boolean {
  const details = findJobDetails(database, jobId);
  return (
    details !== null && findUndecidedAssetChecks(details).some((check) => check.assetId === assetId)
  );
}
