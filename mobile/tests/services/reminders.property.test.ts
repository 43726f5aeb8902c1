import {
  createActionItem,
  createCompletionItems,
  createDeleteItem,
  createReturnItem,
  createTestOrganisation,
  createUpsertItem,
  InMemoryServer,
  scheduleTestJob,
} from '@fieldvouch/fakes';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { recordChanges } from '@/services/sync/recordChanges';
import { launchApp } from '../support/launchApp';
import { createTestPhone } from '../support/testPhone';

const HOUR_MS = 60 * 60_000;
/** Every job and action reminds on this grid of 08:00 and 20:00, so that many coincide. */
const FIRST_SLOT_TIME = Date.parse('2027-03-10T08:00:00Z');
const SLOT_MS = 12 * HOUR_MS;

function getAssignment({ engineer, teammate, team }, assignee) {
  if (assignee === 'team') return { assigneeUserId: null, assigneeTeamId: team.id };
  return {
    assigneeUserId: (assignee === 'self' ? engineer : teammate).userId,
    assigneeTeamId: null,
  };
}

function selectByIndex(records, statuses, index) {
  const candidates = records.filter(({ status }) => statuses.includes(status));
  return candidates[index % candidates.length];
}

async function changeAsSupervisor({ organisation, app }, item) {
  await app.syncRecords();
  await organisation.supervisor.pushAcceptedItems([item]);
  await app.syncRecords();
}

async function changeOnPhone({ app }, items) {
  recordChanges(app.getSession().context, items);
  await app.waitUntilIdle();
}

function createActionChange({ organisation }, { job, id, due, assignee, ...fields }) {
  const owner = assignee === 'other' ? organisation.teammate : organisation.engineer;
  return createActionItem(job, {
    ...(id && { id }),
    due: due.slice(0, 10),
    ownerUserId: owner.userId,
    ...fields,
  });
}

/** Each operation changes both the system and the model, which is `state.jobs` and `state.actions`. */
const OPERATIONS = {
  async scheduleJob(state, { due, assignee }) {
    const assignment = getAssignment(state.organisation, assignee);
    const job = await scheduleTestJob(state.organisation, { start: due, ...assignment });
    state.jobs.push({ ...job, assignee });
    await state.app.syncRecords();
  },
  async editJob(state, { index, due, assignee }) {
    const job = selectByIndex(state.jobs, ['scheduled', 'returned'], index);
    if (!job) return;
    Object.assign(job, { due, assignee });
    const assignment = getAssignment(state.organisation, assignee);
    await changeAsSupervisor(state, createUpsertItem('jobs', { id: job.id, due, ...assignment }));
  },
  async deleteJob(state, { index }) {
    const job = selectByIndex(state.jobs, ['scheduled'], index);
    if (!job) return;
    job.status = 'deleted';
    await changeAsSupervisor(state, createDeleteItem('jobs', { id: job.id }));
  },
  async submitJob(state, { index }) {
    const job = selectByIndex(state.jobs.filter(isOwn), ['scheduled'], index);
    if (!job) return;
    job.status = 'submitted';
    await changeOnPhone(state, createCompletionItems(job));
  },
  async returnJob(state, { index }) {
    const job = selectByIndex(state.jobs, ['submitted'], index);
    if (!job) return;
    job.status = 'returned';
    await changeAsSupervisor(state, createReturnItem(job));
  },
  async raiseAction(state, { index, due, assignee }) {
    const job = selectByIndex(state.jobs.filter(isOwn), ['scheduled', 'submitted'], index);
    if (!job) return;
    const item = createActionChange(state, { job, due, assignee });
    state.actions.push({ job, id: item.row.id, due, assignee, status: 'open' });
    await changeOnPhone(state, [item]);
  },
  async editAction(state, { index, due, assignee }) {
    const action = selectByIndex(state.actions, ['open'], index);
    if (!action) return;
    Object.assign(action, { due, assignee });
    await changeAsSupervisor(state, createActionChange(state, action));
  },
  async closeAction(state, { index }) {
    const action = selectByIndex(state.actions.filter(isOwn), ['open'], index);
    if (!action) return;
    action.status = 'closed';
    const closedAt = state.phone.clock.now().toISOString();
    await changeOnPhone(state, [
      createActionChange(state, { ...action, closedAt, evidenceNote: 'Refitted' }),
    ]);
  },
  async advanceTime({ phone }) {
    phone.clock.advanceTime(SLOT_MS);
  },
  async dropAlarmsAndRestart(state) {
    state.phone.adapters.notifications.dropAlarms();
    state.app = await launchApp(state.phone);
  },
};

function isOwn({ assignee }) {
  return assignee !== 'other';
}

/** Returns the time, the number of jobs and actions, and the path of each expected reminder. */
function listExpectedReminders({ jobs, actions, phone }) {
  const events = [
    ...jobs
      .filter((job) => isOwn(job) && ['scheduled', 'returned'].includes(job.status))
      .flatMap(({ id, due }) =>
        [0, 24].map((hours) => ({ time: Date.parse(due) - hours * HOUR_MS, path: `/jobs/${id}` })),
      ),
    ...actions
      .filter((action) => isOwn(action) && action.status === 'open')
      .map(({ id, due }) => ({
        time: Date.parse(`${due.slice(0, 10)}T08:00:00Z`),
        path: `/actions/${id}`,
      })),
  ].filter(({ time }) => time > phone.clock.now());

  const times = [...new Set(events.map(({ time }) => time))].sort((left, right) => left - right);
  return times.map((time) => {
    const paths = events.filter((event) => event.time === time).map(({ path }) => path);
    const listPath = paths.some((path) => path.startsWith('/jobs')) ? '/' : '/actions';
    return { time, itemCount: paths.length, path: paths.length === 1 ? paths[0] : listPath };
  });
}

function summariseReminder({ date, body, path }) {
  const lineCount = body.split('\n').length;
  const hiddenCount = /and (\d+) more$/.exec(body)?.[1];
  return {
    time: date.getTime(),
    itemCount: hiddenCount ? lineCount - 1 + Number(hiddenCount) : lineCount,
    path,
  };
}

const operationArbitrary = fc.record({
  name: fc.constantFrom('scheduleJob', 'raiseAction', ...Object.keys(OPERATIONS)),
  index: fc.nat(9),
  due: fc.nat(9).map((slotIndex) => new Date(FIRST_SLOT_TIME + slotIndex * SLOT_MS).toISOString()),
  assignee: fc.constantFrom('self', 'team', 'other'),
});

it('has exactly the expected reminders pending after any sequence of job and action changes', async () => {
  const property = fc.asyncProperty(
    fc.array(operationArbitrary, { maxLength: 40, size: 'max' }),
    async (operations) => {
      const server = new InMemoryServer();
      const organisation = await createTestOrganisation(server);
      const phone = createTestPhone(server);
      const state = { organisation, phone, app: await launchApp(phone), jobs: [], actions: [] };
      await state.app.signIn(organisation.engineer);

      for (const operation of operations) {
        await OPERATIONS[operation.name](state, operation);
        expect(phone.adapters.notifications.listPending().map(summariseReminder)).toEqual(
          listExpectedReminders(state),
        );
      }
    },
  );

  await fc.assert(property, { seed: 20270310, numRuns: 40 });
});
