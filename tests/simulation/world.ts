import {
  addTestUser,
  createAssetRow,
  createTaskTypeRow,
  createTestOrganisation,
  createUpsertItem,
  scheduleTestJob,
  TEST_NOW,
} from '@fieldvouch/fakes';
import { SimulatedPhone } from './SimulatedPhone';

export const STEPS = [
  { answerKind: 'passfail', required: true },
  { answerKind: 'number', required: false },
];

/**
 * Returns an organisation with two engineers in a team, one outside it and a supervisor, each
 * signed in on a phone. It has few jobs and steps, so that users often change the same row.
 */
export async function createWorld(server, coverage) {
  server.clock.setTime(TEST_NOW);
  const organisation = await createTestOrganisation(server.testServer);
  const { orgId, admin, engineer, teammate, supervisor, site, team } = organisation;
  const soloEngineer = await addTestUser(server.testServer, orgId, {
    displayName: 'Priya Nair',
    role: 'engineer',
  });

  const taskType = createTaskTypeRow({ steps: STEPS });
  for (const start of ['2027-03-11T08:00:00.000Z', '2027-03-12T08:00:00.000Z']) {
    await scheduleTestJob(organisation, { taskType, start, assigneeTeamId: team.id });
  }
  const asset = createAssetRow({ siteId: site.id, taskTypeId: taskType.id });
  await admin.pushAcceptedItems([createUpsertItem('assets', asset)]);

  const phonesByName = {};
  for (const [name, client] of Object.entries({ engineer, teammate, soloEngineer, supervisor })) {
    phonesByName[name] = new SimulatedPhone(server, client);
    await phonesByName[name].signIn();
    await phonesByName[name].runSync({ isRetry: false });
  }

  return {
    server,
    coverage,
    organisation,
    taskType,
    asset,
    engineerIds: [engineer.userId, teammate.userId, soloEngineer.userId],
    phonesByName,
    phones: Object.values(phonesByName),
    /** For each Submit item, the values that were on its signer's screen. */
    signedValuesByItemId: new Map(),
    /** For each accepted Submit item, the job's rows when the server first held them. */
    submittedRowsByItemId: new Map(),
  };
}
