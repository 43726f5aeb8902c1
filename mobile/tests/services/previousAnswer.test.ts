import {
  createAnswerItem,
  createSignatureItem,
  createSiteRow,
  createStartItem,
  createSubmitItem,
  createTaskTypeRow,
  createTestOrganisation,
  createUpsertItem,
  InMemoryServer,
  scheduleTestJob,
} from '@fieldvouch/fakes';
import { beforeEach, expect, it } from 'vitest';
import { formatShortDate } from '@/services/dateFormats';
import { findPreviousAnswer } from '@/services/jobs/previousAnswer';
import { createTestPhone, signInOnPhone } from '../support/testPhone';

const FLOW_STEP = { stepKey: 'flow', answerKind: 'number', unit: '°C' };

const server = new InMemoryServer();
let organisation;
let taskType;

beforeEach(async () => {
  organisation = await createTestOrganisation(server);
  taskType = createTaskTypeRow({ steps: [FLOW_STEP] });
});

async function submitVisit(value, signedAt, scheduleOverrides = {}) {
  const job = await scheduleTestJob(organisation, { taskType, ...scheduleOverrides });
  await organisation.engineer.pushAcceptedItems([
    createStartItem(job),
    createAnswerItem(job, job.steps[0], { value, answeredAt: signedAt }),
    createSignatureItem(job, { signedAt }),
    createSubmitItem(job),
  ]);
}

async function findAnswerBeforeNewJob() {
  const job = await scheduleTestJob(organisation, { taskType });
  const { database } = await signInOnPhone(createTestPhone(server), organisation.engineer);
  return findPreviousAnswer(database, job.id, 'flow');
}

it('returns the answer of the visit that was signed last', async () => {
  await submitVisit('58', '2026-12-12T10:00:00.000Z');
  await submitVisit('61', '2026-11-12T10:00:00.000Z');

  expect(await findAnswerBeforeNewJob()).toEqual({
    text: '58 °C',
    answeredAt: '2026-12-12T10:00:00.000Z',
  });
});

it('keeps the unit that the step had on that visit', async () => {
  await submitVisit('58', '2026-12-12T10:00:00.000Z');
  taskType = createTaskTypeRow({
    id: taskType.id,
    version: 2,
    steps: [{ ...FLOW_STEP, unit: '°F' }],
  });

  expect((await findAnswerBeforeNewJob()).text).toBe('58 °C');
});

it('ignores a visit to another site', async () => {
  const otherSite = createSiteRow({ name: 'Kingsmead House' });
  await organisation.admin.pushAcceptedItems([createUpsertItem('sites', otherSite)]);
  await submitVisit('58', '2026-12-12T10:00:00.000Z', { siteId: otherSite.id });

  expect(await findAnswerBeforeNewJob()).toBeNull();
});

it('ignores a visit that is not signed off', async () => {
  const job = await scheduleTestJob(organisation, { taskType });
  await organisation.engineer.pushAcceptedItems([
    createStartItem(job),
    createAnswerItem(job, job.steps[0], { value: '58' }),
  ]);

  expect(await findAnswerBeforeNewJob()).toBeNull();
});

it.each([
  ['2026-12-12T10:00:00Z', '12 Dec'],
  ['2026-03-01T10:00:00Z', '1 Mar 2026'],
])('dates a visit on %s as "%s" in March 2027', (answeredAt, expectedText) => {
  expect(formatShortDate(answeredAt, new Date('2027-03-10T09:00:00Z'))).toBe(expectedText);
});
