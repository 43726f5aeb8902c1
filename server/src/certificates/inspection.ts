import { evaluateSteps, findEffectiveSignature } from '@fieldvouch/domain';
import type { Photo, Signature, Site, StoredJob, StoredRecords } from '@fieldvouch/domain';
import { and, eq } from 'drizzle-orm';
import type { Executor } from '../database/connection';
import { findRecord, selectRecords } from '../database/records';
import { organisations, stepTemplates, taskTypeVersions } from '../database/schema';
import { selectRowsOfJob } from '../jobs/jobRows';
import { selectInspectedAssets } from './inspectedAssets';
import { evaluateOutcome } from './outcome';
import type { InspectionResults, Outcome } from './outcome';

/** Everything that a certificate states about an approved job. */
export interface Inspection extends InspectionResults {
  job: StoredJob;
  organisation: typeof organisations.$inferSelect;
  site: Site;
  /** The version that the job pinned. */
  taskType: typeof taskTypeVersions.$inferSelect;
  photos: Photo[];
  engineerSignature: Signature;
  approverSignature: Signature;
  usersById: Map<string, StoredRecords['users']>;
  outcome: Outcome;
}

function indexById<Row extends { id: string }>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

export async function loadInspection(
  executor: Executor,
  orgId: string,
  job: StoredJob,
): Promise<Inspection> {
  const { taskTypeId, taskTypeVersion } = job;
  const rows = await selectRowsOfJob(executor, orgId, job);
  const site = await findRecord(executor, orgId, 'sites', job.siteId);
  const [organisation] = await executor
    .select()
    .from(organisations)
    .where(eq(organisations.id, orgId));
  const [taskType] = await executor
    .select()
    .from(taskTypeVersions)
    .where(
      and(
        eq(taskTypeVersions.taskTypeId, taskTypeId),
        eq(taskTypeVersions.version, taskTypeVersion),
      ),
    );
  const engineerSignature = findEffectiveSignature(rows.signatures, 'engineer', job.submittedBy);
  const approverSignature = findEffectiveSignature(rows.signatures, 'approver', job.approvedBy);
  if (!organisation || !site || !taskType || !engineerSignature || !approverSignature) {
    throw new Error(`Job lacks its site, task type version or a signature: jobId=${job.id}`);
  }

  const steps = await selectRecords(
    executor,
    orgId,
    'step_templates',
    and(
      eq(stepTemplates.taskTypeId, taskTypeId),
      eq(stepTemplates.taskTypeVersion, taskTypeVersion),
    ),
  );
  const results = {
    stepOutcomes: evaluateSteps(steps, rows.step_answers, rows.photos),
    assets: await selectInspectedAssets(executor, orgId, job, rows.asset_checks),
    actions: rows.remedial_actions.toSorted((left, right) =>
      left.createdAt.localeCompare(right.createdAt),
    ),
    riskLevelsById: indexById(await selectRecords(executor, orgId, 'risk_levels')),
  };
  return {
    ...results,
    job,
    organisation,
    site,
    taskType,
    photos: rows.photos.toSorted((left, right) => left.takenAt.localeCompare(right.takenAt)),
    engineerSignature,
    approverSignature,
    usersById: indexById(await selectRecords(executor, orgId, 'users')),
    outcome: evaluateOutcome(results),
  };
}
