import { createJobEditItem, InMemoryServer, setUpStartedJob } from '@fieldvouch/fakes';
import { beforeEach, expect, it, vi } from 'vitest';
import { selectMyJobs } from '@/services/jobs/myJobs';
import { answerStep, photographStep } from '../../support/phoneOperations';
import { createTestPhone, signInOnPhone } from '../../support/testPhone';

/** A scan of a table that grows with the number of finished jobs. The excepted index is partial. */
const FULL_SCAN_PATTERN =
  /^SCAN (jobs|step_answers|asset_checks|photos|signatures|remedial_actions|certificates|local_values|push_messages)\b(?!.*jobs_removed_index)/;

const server = new InMemoryServer();
let setup;
let phone;

beforeEach(async () => {
  setup = await setUpStartedJob(server);
  phone = await signInOnPhone(createTestPhone(server), setup.engineer);
  await photographStep(phone, setup.job);
  await phone.syncAll();
});

/** Returns the statements of `operation` whose query plan has a full scan. */
async function listScanningStatements(operation) {
  const [sqliteClient] = phone.sqliteClients.values();
  const prepareSpy = vi.spyOn(sqliteClient, 'prepare');
  await operation();
  expect(prepareSpy).toHaveBeenCalled();

  return prepareSpy.mock.calls.flat().filter((statement) => {
    const [plan] = sqliteClient.exec(`explain query plan ${statement}`);
    return plan?.values.some((planRow) => FULL_SCAN_PATTERN.test(planRow.at(-1)));
  });
}

it('saves an answer without a full scan', async () => {
  const saveAnswer = () => answerStep(phone, setup.job, { value: 'pass' });

  expect(await listScanningStatements(saveAnswer)).toEqual([]);
});

it('lists the open jobs without a full scan', async () => {
  expect(await listScanningStatements(() => selectMyJobs(phone.database, 'open'))).toEqual([]);
});

it('syncs with nothing new without a full scan', async () => {
  expect(await listScanningStatements(phone.syncAll)).toEqual([]);
});

it('syncs an answer without a full scan', async () => {
  answerStep(phone, setup.job, { value: 'pass' });

  expect(await listScanningStatements(phone.syncAll)).toEqual([]);
});

it('prunes a reassigned job without a full scan', async () => {
  const { supervisor, teammate, job } = setup;
  await supervisor.pushAcceptedItems([createJobEditItem(job, { assigneeUserId: teammate.userId })]);

  expect(await listScanningStatements(phone.syncAll)).toEqual([]);
});
