import { reportSchema } from '@fieldvouch/domain';
import {
  createActionItem,
  createAnswerItem,
  createApprovalItems,
  createClosureItem,
  createSignatureItem,
  createStartItem,
  createSubmitItem,
  createTaskTypeRow,
  createTestOrganisation,
  scheduleTestJob,
} from '@fieldvouch/fakes';
import { publishTestJob } from './certificates';
import { readPdfPages } from './pdfText';

/** The month of `TEST_NOW`. */
export const MARCH = { from: '2027-03-01', to: '2027-03-31' };

export function requestReport(client, filters = MARCH) {
  return client.sendRequest('GET', `/reports?${new URLSearchParams(filters)}`);
}

export async function fetchReport({ supervisor }, filters = MARCH) {
  return reportSchema.parse((await requestReport(supervisor, filters)).body);
}

export function requestReportPdf(client, filters = MARCH) {
  return client.sendRequest('POST', '/reports/pdf', filters);
}

export async function readReportPages({ supervisor }, filters = MARCH) {
  const { body } = await requestReportPdf(supervisor, filters);
  return readPdfPages((await supervisor.sendRequest('GET', body.pdfPath)).body);
}

/** Returns a submitted job that has one pass/fail step for each of `values`. */
export async function createSignedJob(
  organisation,
  { due = '2027-03-05T12:00:00.000Z', signedAt = due, values = ['pass'] } = {},
) {
  const taskType = createTaskTypeRow({ steps: values.map(() => ({})) });
  const job = await scheduleTestJob(organisation, { taskType, start: due });
  await organisation.engineer.pushAcceptedItems([
    createStartItem(job),
    ...job.steps.map((step, index) => createAnswerItem(job, step, { value: values[index] })),
    createSignatureItem(job, { signedAt }),
    createSubmitItem(job),
  ]);
  return job;
}

/** Pushes an open action and returns its item. */
export async function raiseTestAction({ engineer }, job, riskLevel = null) {
  const item = createActionItem(job, { ownerUserId: engineer.userId, riskLevelId: riskLevel?.id });
  await engineer.pushAcceptedItems([item]);
  return item;
}

/**
 * Returns an organisation with four jobs in `MARCH`: on time and published, scoring 100; late,
 * scoring 50, with two open actions and a closed one; overdue; and not yet due, for the team.
 */
export async function setUpMarchJobs(server) {
  const organisation = await createTestOrganisation(server);
  const { engineer, supervisor, team, riskLevels } = organisation;
  const [, , mediumRisk, , criticalRisk] = riskLevels;

  const onTimeJob = await createSignedJob(organisation, {
    due: '2027-03-02T10:00:00.000Z',
    signedAt: '2027-03-02T09:40:00.000Z',
  });
  await supervisor.pushAcceptedItems(createApprovalItems(onTimeJob));
  await publishTestJob(organisation, onTimeJob);

  const lateJob = await createSignedJob(organisation, {
    due: '2027-03-04T10:00:00.000Z',
    signedAt: '2027-03-05T08:15:00.000Z',
    values: ['pass', 'fail'],
  });
  await raiseTestAction(organisation, lateJob, criticalRisk);
  await raiseTestAction(organisation, lateJob, mediumRisk);
  const closedActionItem = await raiseTestAction(organisation, lateJob, criticalRisk);
  await engineer.pushAcceptedItems([createClosureItem(closedActionItem)]);

  await scheduleTestJob(organisation, { start: '2027-03-08T10:00:00.000Z' });
  await scheduleTestJob(organisation, {
    start: '2027-03-30T10:00:00.000Z',
    assigneeTeamId: team.id,
  });
  return organisation;
}

/** Inserts `copyCount` copies of `job` directly, which is much faster than scheduling them. */
export async function copyJob({ database }, job, copyCount) {
  await database.$client.query(
    `insert into jobs
     select copy.*
     from jobs, (select gen_random_uuid() as id from generate_series(1, $2)) as ids,
       jsonb_populate_record(jobs, jsonb_build_object('id', ids.id)) as copy
     where jobs.id = $1`,
    [job.id, copyCount],
  );
}
