import { formatCount, requiresAction } from '@fieldvouch/domain';
import type { Asset, AssetCheck, Photo, RiskLevel, StepOutcome } from '@fieldvouch/domain';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { selectRecords } from '@/database/records';
import type { JobReview } from './jobReview';

export interface StepFinding {
  outcome: StepOutcome;
  /** Starts at 1. */
  stepNumber: number;
  riskLevel: RiskLevel | null;
  hasAction: boolean;
}

export interface AssetFinding {
  asset: Asset;
  check: AssetCheck;
  hasAction: boolean;
}

/** Returns the failed and high-risk steps, highest risk first and then in step order. */
export function selectStepFindings(database: SqliteDatabase, review: JobReview): StepFinding[] {
  const riskLevels = selectRecords(database, 'risk_levels');
  return review.outcomes
    .map((outcome, index) => ({
      outcome,
      stepNumber: index + 1,
      riskLevel: riskLevels.find(({ id }) => id === outcome.answer?.riskLevelId) ?? null,
      hasAction: review.actions.some((action) => action.stepAnswerId === outcome.answer?.id),
    }))
    .filter(({ outcome, riskLevel }) => requiresAction(outcome.result, riskLevel))
    .sort((left, right) => (right.riskLevel?.score ?? 0) - (left.riskLevel?.score ?? 0));
}

/** Returns the missing and defective assets. */
export function listAssetFindings({ jobAssets, actions }: JobReview): AssetFinding[] {
  return jobAssets.flatMap(({ asset, check }) => {
    if (check === null || check.result === 'checked') return [];
    return { asset, check, hasAction: actions.some((action) => action.assetId === asset.id) };
  });
}

/**
 * Returns "4 of 20 photos received" for the photos of a job's steps and assets, or null when the
 * server has every file.
 */
export function describePhotoProgress(photos: Photo[]): string | null {
  const jobPhotos = photos.filter((photo) => photo.actionId === null);
  const receivedCount = jobPhotos.filter((photo) => photo.remotePath !== null).length;
  if (receivedCount === jobPhotos.length) return null;
  return `${receivedCount} of ${formatCount(jobPhotos.length, 'photo')} received`;
}
