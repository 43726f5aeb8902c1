import { randomUUID } from 'node:crypto';
import type { TZDate } from '@date-fns/tz';
import { taskTypeRowSchema } from '@fieldvouch/domain';
import type { Assignment, TaskTypeRow } from '@fieldvouch/domain';
import { createUpsertItem } from '@fieldvouch/fakes';
import type { ItemFixture } from '@fieldvouch/fakes';
import { addDays, set } from 'date-fns';
import { DEMO_SITES } from './demoData';
import type { AssigneeKey, DemoContract, RegimeKey } from './demoData';
import regimes from './regimes.json';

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

function createContractItems(
  contract: DemoContract,
  {
    siteId,
    taskType,
    assignment,
    now,
  }: { siteId: string; taskType: TaskTypeRow; assignment: Assignment; now: TZDate },
): ItemFixture[] {
  const location = { siteId, taskTypeId: taskType.id };
  const assetItems = contract.assets.map(([templateName, name, tag]) => {
    const templateId = taskType.assetTemplates.find(
      (template) => template.name === templateName,
    )?.id;
    return createUpsertItem('assets', { id: randomUUID(), ...location, templateId, name, tag });
  });
  // A repeating schedule generates from today on, so an overdue job has to be a one-off.
  const { rule, n } = contract.dueInDays < 0 ? { rule: 'none', n: null } : regimes[contract.regime];
  const start = calculateDueTime(contract, now).toISOString();
  return [
    ...assetItems,
    createUpsertItem('schedules', { id: randomUUID(), ...location, ...assignment, start, rule, n }),
  ];
}

/** Returns the items that create the task types, sites, assets and schedules. */
export function createDemoItems(
  assignments: Record<AssigneeKey, Assignment>,
  now: TZDate,
): ItemFixture[] {
  const taskTypes: Record<RegimeKey, TaskTypeRow> = {
    legionella: createRegimeTaskType('legionella'),
    emergencyLighting: createRegimeTaskType('emergencyLighting'),
    fireDoors: createRegimeTaskType('fireDoors'),
    ladders: createRegimeTaskType('ladders'),
  };
  const siteItems = DEMO_SITES.flatMap(({ contracts, ...site }) => {
    const siteId = randomUUID();
    return [
      createUpsertItem('sites', { id: siteId, ...site }),
      ...contracts.flatMap((contract) =>
        createContractItems(contract, {
          siteId,
          now,
          taskType: taskTypes[contract.regime],
          assignment: assignments[contract.assignee],
        }),
      ),
    ];
  });
  return [
    ...Object.values(taskTypes).map((taskType) => createUpsertItem('task_types', taskType)),
    ...siteItems,
  ];
}
