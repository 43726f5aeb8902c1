import { randomUUID } from 'node:crypto';
import type { TZDate } from '@date-fns/tz';
import { taskTypeRowSchema } from '@fieldvouch/domain';
import type { AssetRow, Assignment, SiteRow, TaskTypeRow } from '@fieldvouch/domain';
import { createUpsertItem } from '@fieldvouch/fakes';
import type { ItemFixture } from '@fieldvouch/fakes';
import { addDays, set } from 'date-fns';
import { DEMO_SITES } from './demoData';
import type { AssigneeKey, DemoContract, RegimeKey } from './demoData';
import regimes from './regimes.json';

/** The records that one `DemoContract` becomes. */
export interface ContractRecords {
  contract: DemoContract;
  site: SiteRow;
  taskType: TaskTypeRow;
  assets: AssetRow[];
  assignment: Assignment;
}

function createRegimeTaskType(regimeKey: RegimeKey): TaskTypeRow {
  const regime = regimes[regimeKey];
  return taskTypeRowSchema.parse({
    ...regime,
    id: randomUUID(),
    version: 1,
    steps: regime.steps.map((step, order) => ({
      ...step,
      order,
      id: randomUUID(),
      stepKey: randomUUID(),
    })),
    assetTemplates: regime.assetTemplates.map((name) => ({ id: randomUUID(), name })),
  });
}

/** A job due today moves to the end of the day once its hour has passed, so it stays under Today. */
function calculateDueTime({ dueInDays, dueHour }: DemoContract, now: TZDate): Date {
  const due = set(addDays(now, dueInDays), {
    hours: dueHour,
    minutes: 0,
    seconds: 0,
    milliseconds: 0,
  });
  return new Date(dueInDays === 0 && due < now ? +set(due, { hours: 23, minutes: 59 }) : +due);
}

function createAssetRows(contract: DemoContract, site: SiteRow, taskType: TaskTypeRow): AssetRow[] {
  return contract.assets.map(([templateName, name, tag]) => ({
    id: randomUUID(),
    siteId: site.id,
    taskTypeId: taskType.id,
    templateId:
      taskType.assetTemplates.find((template) => template.name === templateName)?.id ?? null,
    name,
    tag,
  }));
}

export function createContractRecords(
  assignments: Record<AssigneeKey, Assignment>,
): ContractRecords[] {
  const taskTypes: Record<RegimeKey, TaskTypeRow> = {
    legionella: createRegimeTaskType('legionella'),
    emergencyLighting: createRegimeTaskType('emergencyLighting'),
    fireDoors: createRegimeTaskType('fireDoors'),
    ladders: createRegimeTaskType('ladders'),
  };
  return DEMO_SITES.flatMap(({ contracts, ...siteFields }) => {
    const site = { id: randomUUID(), ...siteFields };
    return contracts.map((contract) => {
      const taskType = taskTypes[contract.regime];
      const assets = createAssetRows(contract, site, taskType);
      return { contract, site, taskType, assets, assignment: assignments[contract.assignee] };
    });
  });
}

export function createScheduleItem(
  { site, taskType, assignment }: ContractRecords,
  start: Date,
  { rule, n }: { rule: string; n: number | null } = { rule: 'none', n: null },
): ItemFixture {
  return createUpsertItem('schedules', {
    id: randomUUID(),
    siteId: site.id,
    taskTypeId: taskType.id,
    ...assignment,
    start: start.toISOString(),
    rule,
    n,
  });
}

function createCurrentScheduleItem(records: ContractRecords, now: TZDate): ItemFixture {
  const { contract } = records;
  // A repeating schedule generates no past job, so an overdue job has to be a one-off.
  const recurrence = contract.dueInDays < 0 ? undefined : regimes[contract.regime];
  return createScheduleItem(records, calculateDueTime(contract, now), recurrence);
}

/** Returns the items that create the task types, sites, assets and current schedules. */
export function createDemoItems(contracts: ContractRecords[], now: TZDate): ItemFixture[] {
  const taskTypes = new Set(contracts.map(({ taskType }) => taskType));
  const sites = new Set(contracts.map(({ site }) => site));
  return [
    ...[...taskTypes].map((taskType) => createUpsertItem('task_types', taskType)),
    ...[...sites].map((site) => createUpsertItem('sites', site)),
    ...contracts.flatMap(({ assets }) => assets.map((asset) => createUpsertItem('assets', asset))),
    ...contracts.map((records) => createCurrentScheduleItem(records, now)),
  ];
}
