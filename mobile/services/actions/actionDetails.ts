import type { Job, Photo, RemedialAction, StepOutcome } from '@fieldvouch/domain';
import { eq } from 'drizzle-orm';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { findJobDetails } from '@/database/queries/jobs';
import type { JobDetails } from '@/database/queries/jobs';
import { photos } from '@/database/schema';
import { findAction, getActionReferences, getUserName } from './actionQueries';
import type { ActionReferences } from './actionQueries';

interface SourceStep {
  outcome: StepOutcome;
  /** Starts at 1. */
  stepNumber: number;
}

export interface ActionDetails extends ActionReferences {
  action: RemedialAction;
  authorName: string;
  closerName: string | null;
  findingPhotos: Photo[];
  evidencePhotos: Photo[];
  /** Null when the phone does not store the job, which also leaves no step and no asset photos. */
  job: Job | null;
  sourceStep: SourceStep | null;
  assetPhotos: Photo[];
}

function findSourceStep({ outcomes }: JobDetails, action: RemedialAction): SourceStep | null {
  const stepIndex = outcomes.findIndex(
    ({ step, answer }) => step.stepKey === action.stepKey || answer?.id === action.stepAnswerId,
  );
  const outcome = outcomes[stepIndex];
  return outcome ? { outcome, stepNumber: stepIndex + 1 } : null;
}

function findAssetPhotos(jobDetails: JobDetails, action: RemedialAction): Photo[] {
  const check = jobDetails.assetChecks.find(({ assetId }) => assetId === action.assetId);
  return check ? jobDetails.photos.filter((photo) => photo.assetCheckId === check.id) : [];
}

export function findActionDetails(
  database: SqliteDatabase,
  actionId: string,
): ActionDetails | null {
  const action = findAction(database, actionId);
  if (!action) return null;

  const jobDetails = findJobDetails(database, action.jobId);
  const actionPhotos = database
    .select()
    .from(photos)
    .where(eq(photos.actionId, action.id))
    .orderBy(photos.takenAt)
    .all();
  return {
    ...getActionReferences(database, action),
    action,
    authorName: getUserName(database, action.authorId),
    closerName: action.closedBy && getUserName(database, action.closedBy),
    findingPhotos: actionPhotos.filter((photo) => !photo.isClosingEvidence),
    evidencePhotos: actionPhotos.filter((photo) => photo.isClosingEvidence),
    job: jobDetails?.job ?? null,
    sourceStep: jobDetails && findSourceStep(jobDetails, action),
    assetPhotos: jobDetails ? findAssetPhotos(jobDetails, action) : [],
  };
}
