import {
  createCompletionItems,
  createTaskTypeRow,
  createTestOrganisation,
  scheduleTestJob,
} from '@fieldvouch/fakes';
import { expect, it } from 'vitest';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

it('computes the score of a submitted job', async () => {
  const organisation = await createTestOrganisation(server);
  const taskType = createTaskTypeRow({ steps: [{}, {}, {}] });
  const job = await scheduleTestJob(organisation, { taskType });

  await organisation.engineer.pushAcceptedItems(createCompletionItems(job, ['pass', 'fail', 'na']));

  const { jobs } = await organisation.supervisor.pullRows();
  expect(jobs).toMatchObject([{ id: job.id, status: 'submitted', version: 3, score: 50 }]);
});

it('records an audit event for each change to a job, in order', async () => {
  const organisation = await createTestOrganisation(server);
  const job = await scheduleTestJob(organisation);

  await organisation.engineer.pushAcceptedItems(createCompletionItems(job));

  const { body } = await organisation.supervisor.sendRequest('GET', `/jobs/${job.id}/audit-events`);
  expect(body.auditEvents.map(({ entity, action }) => `${entity} ${action}`)).toEqual([
    'jobs created',
    'jobs started',
    'step_answers created',
    'signatures created',
    'jobs submitted',
  ]);
});
