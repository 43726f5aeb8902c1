import { readFile } from 'node:fs/promises';
import type { TZDate } from '@date-fns/tz';
import { getLocalDate, getScheduledJobId } from '@fieldvouch/domain';
import type { RiskLevelRow } from '@fieldvouch/domain';
import { createSignatureItem, createUpsertItem } from '@fieldvouch/fakes';
import type { ItemFixture } from '@fieldvouch/fakes';
import { addDays, compareAsc, setHours, startOfDay, subDays, subMinutes } from 'date-fns';
import type { DemoActor } from '../demoActor';
import type { AssigneeKey } from '../demoData';
import { createScheduleItem } from '../demoItems';
import type { ContractRecords } from '../demoItems';
import { createVisitItems } from './visitItems';
import type { VisitPlan } from './visitItems';
import { DEMO_VISITS, PHOTO_FILE_NAMES } from './visits';
import type { DemoVisit } from './visits';

const ENGINEER_KEYS: Record<AssigneeKey, 'engineer' | 'secondEngineer'> = {
  engineer: 'engineer',
  waterTeam: 'engineer',
  secondEngineer: 'secondEngineer',
  fireTeam: 'secondEngineer',
};
const APPROVER_SIGNATURE_PATH =
  'M190 70C60 60 70 140 140 160C210 190 130 260 70 220M230 110L270 230L320 140L360 225C400 80 460 200 540 150';

interface HistoryContext {
  actors: Record<'supervisor' | 'engineer' | 'secondEngineer', DemoActor>;
  contracts: ContractRecords[];
  riskLevels: RiskLevelRow[];
  now: TZDate;
}

interface Operation {
  time: Date;
  run: (time: Date) => Promise<void>;
}

async function submitVisit(
  engineer: DemoActor,
  plan: VisitPlan,
  items: ItemFixture[],
): Promise<void> {
  await engineer.pushItems(plan.signOffTime, items);
  for (const { row } of items.filter(({ table }) => table === 'photos')) {
    const fileUrl = new URL(`photos/${PHOTO_FILE_NAMES[plan.contract.regime]}`, import.meta.url);
    await engineer.uploadPhoto(plan.signOffTime, row.id, await readFile(fileUrl));
  }
}

async function reviewVisit(
  supervisor: DemoActor,
  { job, followUpTime }: VisitPlan,
  finalStatus: DemoVisit['status'],
): Promise<void> {
  if (finalStatus === 'submitted') return;
  await supervisor.pushItems(followUpTime, [
    createSignatureItem(job, {
      kind: 'approver',
      jobVersion: 3,
      signerName: supervisor.user.displayName,
      svgPath: APPROVER_SIGNATURE_PATH,
      signedAt: followUpTime.toISOString(),
    }),
    createUpsertItem('jobs', { id: job.id, status: 'approved', version: 4 }),
  ]);
  if (finalStatus === 'published') await supervisor.publishJob(followUpTime, job.id);
}

function listVisitOperations(
  { actors, contracts, riskLevels, now }: HistoryContext,
  { contractKey, dueDaysAgo, isLate, status, findings = [] }: DemoVisit,
): Operation[] {
  const records = contracts.find(({ contract }) => contract.key === contractKey);
  if (!records) throw new Error(`Contract not found: contractKey=${contractKey}`);
  const { supervisor } = actors;
  const engineer = actors[ENGINEER_KEYS[records.contract.assignee]];

  const due = setHours(startOfDay(subDays(now, dueDaysAgo)), records.contract.dueHour);
  const scheduleItem = createScheduleItem(records, due);
  const signOffTime = subMinutes(addDays(due, isLate ? 1 : 0), 20);
  const plan = {
    ...records,
    job: { id: getScheduledJobId(scheduleItem.row.id, getLocalDate(due)) },
    engineer: engineer.user,
    findings,
    riskLevels,
    startTime: subMinutes(signOffTime, 35),
    signOffTime,
    followUpTime: addDays(signOffTime, 1),
  };
  const { startItems, signOffItems, closureItems } = createVisitItems(plan);
  return [
    { time: subDays(due, 3), run: (time) => supervisor.pushItems(time, [scheduleItem]) },
    { time: plan.startTime, run: (time) => engineer.pushItems(time, startItems) },
    { time: plan.signOffTime, run: () => submitVisit(engineer, plan, signOffItems) },
    ...closureItems.map((item): Operation => ({
      time: plan.followUpTime,
      run: (time) => engineer.pushItems(time, [item]),
    })),
    { time: plan.followUpTime, run: () => reviewVisit(supervisor, plan, status) },
  ];
}

/** Performs `DEMO_VISITS` in time order, which the audit trail and certificate numbers then follow. */
export async function replayHistory(context: HistoryContext): Promise<void> {
  const operations = DEMO_VISITS.flatMap((visit) => listVisitOperations(context, visit));
  operations.sort((left, right) => compareAsc(left.time, right.time));
  for (const { time, run } of operations) await run(time);
}
