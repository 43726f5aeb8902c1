import {
  createAnswerItem,
  createDeleteItem,
  createReopenItem,
  createReturnItem,
  createSignatureItem,
  createStartItem,
  createSubmitItem,
  createTestOrganisation,
  scheduleTestJob,
  TEST_NOW,
} from '@fieldvouch/fakes';
import { describe, expect, it } from 'vitest';
import { createSignedJob, fetchReport, raiseTestAction, setUpMarchJobs } from '../support/reports';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

function listRiskCounts({ openActionsByRisk }) {
  return openActionsByRisk.map(({ riskLevel, actionCount }) => [riskLevel?.label, actionCount]);
}

describe('report metrics', () => {
  it('computes the four metrics of a month', async () => {
    const { metrics } = await fetchReport(await setUpMarchJobs(server));

    expect(metrics).toMatchObject({
      jobCount: 4,
      onTimeJobCount: 1,
      lateJobCount: 2,
      overdueJobCount: 1,
      onTimePercentage: expect.closeTo(33.33),
      scoredJobCount: 2,
      averageScore: 75,
      openActionCount: 2,
    });
    expect(listRiskCounts(metrics)).toEqual([
      ['Critical', 1],
      ['High', 0],
      ['Medium', 1],
      ['Low', 0],
      ['Very low', 0],
    ]);
  });

  it('has no percentages when no job is done or due', async () => {
    const organisation = await createTestOrganisation(server);
    await scheduleTestJob(organisation);

    const { metrics } = await fetchReport(organisation);

    expect(metrics).toMatchObject({ jobCount: 1, onTimePercentage: null, averageScore: null });
  });

  it.each([
    ['2027-03-05T12:00:00.000Z', 100],
    ['2027-03-05T12:00:00.001Z', 0],
  ])('rates a job due at 12:00 and signed at %s as %d%% on time', async (signedAt, expected) => {
    const organisation = await createTestOrganisation(server);
    await createSignedJob(organisation, { due: '2027-03-05T12:00:00.000Z', signedAt });

    expect((await fetchReport(organisation)).metrics.onTimePercentage).toBe(expected);
  });

  it('takes timeliness from the first sign-off and the score from the latest', async () => {
    const organisation = await createTestOrganisation(server);
    const job = await createSignedJob(organisation, { values: ['pass', 'pass'] });
    await organisation.supervisor.pushAcceptedItems([createReturnItem(job)]);
    await organisation.engineer.pushAcceptedItems([
      createReopenItem(job),
      createAnswerItem(job, job.steps[0], { value: 'fail', jobVersion: 5 }),
      createSignatureItem(job, { jobVersion: 5, signedAt: TEST_NOW }),
      createSubmitItem(job, { version: 6 }),
    ]);

    const { metrics } = await fetchReport(organisation);

    expect(metrics).toMatchObject({ onTimePercentage: 100, averageScore: 50 });
  });

  it('counts scheduled and started jobs as overdue only after their due time', async () => {
    const organisation = await createTestOrganisation(server);
    const startedJob = await scheduleTestJob(organisation, { start: '2027-03-09T09:00:00.000Z' });
    await organisation.engineer.pushAcceptedItems([createStartItem(startedJob)]);
    await scheduleTestJob(organisation, { start: '2027-03-10T08:59:59.999Z' });
    await scheduleTestJob(organisation, { start: TEST_NOW });

    expect((await fetchReport(organisation)).metrics.overdueJobCount).toBe(2);
  });

  it('counts a returned job as on time, with its score, and not as overdue', async () => {
    const organisation = await createTestOrganisation(server);
    const job = await createSignedJob(organisation, { values: ['pass', 'fail'] });
    await organisation.supervisor.pushAcceptedItems([createReturnItem(job)]);

    const { metrics } = await fetchReport(organisation);

    expect(metrics).toMatchObject({ overdueJobCount: 0, onTimePercentage: 100, averageScore: 50 });
  });

  it('counts a job reopened after its due time as overdue, and still as on time', async () => {
    const organisation = await createTestOrganisation(server);
    const job = await createSignedJob(organisation);
    await organisation.supervisor.pushAcceptedItems([createReturnItem(job)]);
    await organisation.engineer.pushAcceptedItems([createReopenItem(job)]);

    const { metrics } = await fetchReport(organisation);

    expect(metrics).toMatchObject({ overdueJobCount: 1, onTimePercentage: 100 });
  });

  it('averages the scores of jobs, including 0 and excluding a job with no score', async () => {
    const organisation = await createTestOrganisation(server);
    await createSignedJob(organisation, { values: ['pass', 'pass', 'pass', 'fail'] });
    await createSignedJob(organisation, { values: ['fail'] });
    await createSignedJob(organisation, { values: ['na'] });

    const { metrics } = await fetchReport(organisation);

    expect(metrics).toMatchObject({ scoredJobCount: 2, averageScore: 37.5 });
  });

  it('lists an archived or absent risk level only when it has open actions', async () => {
    const organisation = await createTestOrganisation(server);
    const [, , , highRisk, criticalRisk] = organisation.riskLevels;
    const job = await createSignedJob(organisation);
    await raiseTestAction(organisation, job, criticalRisk);
    await raiseTestAction(organisation, job, null);
    await organisation.admin.pushAcceptedItems([
      createDeleteItem('risk_levels', { id: highRisk.id }),
      createDeleteItem('risk_levels', { id: criticalRisk.id }),
    ]);

    expect(listRiskCounts((await fetchReport(organisation)).metrics)).toEqual([
      ['Critical', 1],
      ['Medium', 0],
      ['Low', 0],
      ['Very low', 0],
      [undefined, 1],
    ]);
  });

  it('omits the open actions of a job outside the filters', async () => {
    const organisation = await createTestOrganisation(server);
    const job = await createSignedJob(organisation, { due: '2027-02-20T12:00:00.000Z' });
    await raiseTestAction(organisation, job, organisation.riskLevels[4]);

    const { metrics } = await fetchReport(organisation);

    expect(metrics.openActionCount).toBe(0);
    expect(listRiskCounts(metrics)).toContainEqual(['Critical', 0]);
  });
});
