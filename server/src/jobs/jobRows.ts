import { getPulledJob } from '@fieldvouch/domain';
import type { PulledRows, RemedialAction, StoredJob, StoredRecords } from '@fieldvouch/domain';
import { or } from 'drizzle-orm';
import { matchAnyId } from '../database/conditions';
import type { Executor } from '../database/connection';
import { RECORD_TABLES, selectCertificates, selectRecords } from '../database/records';
import { photos } from '../database/schema';

type ChildTable = 'step_answers' | 'asset_checks' | 'signatures';

export type JobRows = Pick<
  PulledRows,
  ChildTable | 'jobs' | 'remedial_actions' | 'photos' | 'certificates'
>;

/** Returns `jobs` with all their rows, and `actions` with their photos. */
export async function selectRowsOfJobs(
  executor: Executor,
  orgId: string,
  jobs: StoredJob[],
  actions: RemedialAction[],
): Promise<JobRows> {
  const jobIds = jobs.map((job) => job.id);
  const actionIds = actions.map((action) => action.id);
  const photoCondition = or(
    matchAnyId(photos.jobId, jobIds),
    matchAnyId(photos.actionId, actionIds),
  );

  function selectChildRecords<Table extends ChildTable>(
    table: Table,
  ): Promise<StoredRecords[Table][]> {
    return selectRecords(executor, orgId, table, matchAnyId(RECORD_TABLES[table].jobId, jobIds));
  }

  return {
    jobs: jobs.map(getPulledJob),
    remedial_actions: actions,
    step_answers: await selectChildRecords('step_answers'),
    asset_checks: await selectChildRecords('asset_checks'),
    signatures: await selectChildRecords('signatures'),
    photos: await selectRecords(executor, orgId, 'photos', photoCondition),
    certificates: await selectCertificates(executor, jobIds),
  };
}

/** Returns one job with all its rows and all its actions. */
export async function selectRowsOfJob(
  executor: Executor,
  orgId: string,
  job: StoredJob,
): Promise<JobRows> {
  const condition = matchAnyId(RECORD_TABLES.remedial_actions.jobId, [job.id]);
  const actions = await selectRecords(executor, orgId, 'remedial_actions', condition);
  return selectRowsOfJobs(executor, orgId, [job], actions);
}
