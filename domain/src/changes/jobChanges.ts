import { calculateScore, evaluateSteps } from '../rules/answers';
import { findEffectiveSignature } from '../rules/signatures';
import type { Job, Photo, Signature, StepAnswer } from '../schemas/jobRecords';
import type { JobTransitionRow } from '../schemas/jobRows';
import type { StepTemplate } from '../schemas/setupRecords';

// The functions in this directory compute the record that results from a row. The phone and the
// server both call them, so that a local write and the pulled result agree.

export interface ChangeOrigin {
  userId: string;
  at: string;
}

/** The steps of a job's task type version, and the rows recorded against them. */
export interface JobContents {
  steps: StepTemplate[];
  answers: StepAnswer[];
  photos: Photo[];
  signatures: Signature[];
}

function getSubmitFields(job: Job, contents: JobContents, origin: ChangeOrigin): Partial<Job> {
  const outcomes = evaluateSteps(contents.steps, contents.answers, contents.photos);
  const signature = findEffectiveSignature(contents.signatures, 'engineer', origin.userId);
  return {
    score: calculateScore(outcomes.map((outcome) => outcome.result)),
    noLocation: signature === null || signature.lat === null || signature.lng === null,
    firstSignedAt: job.firstSignedAt ?? signature?.signedAt ?? null,
    submittedAt: origin.at,
    submittedBy: origin.userId,
    returnReason: null,
  };
}

/** Returns the fields of `job` that the legal transition `row` changes. */
export function getTransitionFields(
  job: Job,
  row: JobTransitionRow,
  contents: JobContents,
  origin: ChangeOrigin,
): Partial<Job> {
  const fields = { status: row.status, version: row.version, updatedAt: origin.at };
  switch (row.status) {
    case 'in_progress':
      if (job.status === 'returned') return fields;
      return {
        ...fields,
        taskTypeVersion: row.taskTypeVersion ?? job.taskTypeVersion,
        startedAt: row.startedAt ?? origin.at,
        startLat: row.startLat,
        startLng: row.startLng,
      };
    case 'submitted':
      return { ...fields, ...getSubmitFields(job, contents, origin) };
    case 'returned':
      return { ...fields, returnReason: row.returnReason };
    case 'approved':
      return { ...fields, approvedAt: origin.at, approvedBy: origin.userId };
  }
}
