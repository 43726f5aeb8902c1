import { createTaskTypeRow, createUpsertItem } from '@fieldvouch/fakes';
import { updateUser } from '../../support/users';
import { STEPS } from '../world';

const DAY_MS = 24 * 60 * 60_000;

/** What happens outside the users' operations. Each event takes `(world)`. */
export const worldEvents = {
  restartServer: ({ server }) => server.restartApp(),

  restartApps: ({ phones }) => Promise.all(phones.map((phone) => phone.launchApp())),

  addTeamMember: ({ organisation, phonesByName }) =>
    updateUser(organisation, phonesByName.soloEngineer.client, { teamIds: [organisation.team.id] }),

  removeTeamMember: ({ organisation }) =>
    updateUser(organisation, organisation.teammate, { teamIds: [] }),

  editTaskType(world) {
    const { id, version } = world.taskType;
    world.taskType = createTaskTypeRow({ id, version: version + 1, steps: STEPS });
    const item = createUpsertItem('task_types', world.taskType);
    return world.organisation.admin.pushAcceptedItems([item]);
  },

  /** Takes the approved jobs out of the supervisor's scope. */
  advanceEightDays: ({ server }) => server.clock.advanceTime(8 * DAY_MS),
};
