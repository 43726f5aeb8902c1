import { evaluateSteps, jobResponseSchema } from '@fieldvouch/domain';
import type { Certificate, PulledRows } from '@fieldvouch/domain';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { findJobCertificate, findJobDetails } from '@/database/queries/jobs';
import type { JobDetails } from '@/database/queries/jobs';
import { compareNames, selectSteps } from '@/database/queries/setup';
import { getRecord, selectRecords } from '@/database/records';
import { selectSiteAssetChecks } from '../assets/jobAssets';
import type { JobAsset } from '../assets/jobAssets';
import type { ServiceContext } from '../context';
import { listFindings } from './findings';
import type { Finding } from './findings';

/** Everything that a supervisor reads about one job, from the phone or from the server. */
export interface JobReview extends JobDetails {
  jobAssets: JobAsset[];
  certificate: Certificate | null;
  findings: Finding[];
}

function addFindings(database: SqliteDatabase, review: Omit<JobReview, 'findings'>): JobReview {
  return { ...review, findings: listFindings(review, selectRecords(database, 'risk_levels')) };
}

export function findJobReview(database: SqliteDatabase, jobId: string): JobReview | null {
  const details = findJobDetails(database, jobId);
  if (!details) return null;
  const certificate = findJobCertificate(database, jobId);
  // An approved job does not list unchecked assets, which may have been added to the site since.
  const jobAssets = selectSiteAssetChecks(database, details.job).filter(
    ({ check }) => check !== null || details.job.approvedAt === null,
  );
  return addFindings(database, { ...details, jobAssets, certificate });
}

/** `rows` holds one job. The phone has the setup records that it refers to. */
function createJobReview(database: SqliteDatabase, rows: PulledRows): JobReview {
  const [job] = rows.jobs;
  if (!job) throw new Error('Job response has no row in "jobs"');

  const steps = selectSteps(database, job.taskTypeId, job.taskTypeVersion);
  const photos = [...rows.photos].sort((left, right) => left.takenAt.localeCompare(right.takenAt));
  return addFindings(database, {
    job,
    steps,
    photos,
    site: getRecord(database, 'sites', job.siteId),
    taskType: getRecord(database, 'task_types', job.taskTypeId),
    answers: rows.step_answers,
    outcomes: evaluateSteps(steps, rows.step_answers, photos),
    assetChecks: rows.asset_checks,
    jobAssets: rows.asset_checks
      .map((check) => ({ check, asset: getRecord(database, 'assets', check.assetId) }))
      .sort((left, right) => compareNames(left.asset, right.asset)),
    actions: rows.remedial_actions,
    signatures: rows.signatures,
    certificate: rows.certificates[0] ?? null,
  });
}

/** Loads a job that the phone does not hold, without storing it. */
export async function fetchJobReview(
  { apiClient, database }: ServiceContext,
  jobId: string,
): Promise<JobReview> {
  const url = `/jobs/${encodeURIComponent(jobId)}`;
  const { rows } = await apiClient.sendRequest({ method: 'GET', url }, jobResponseSchema);
  return createJobReview(database, rows);
}
