import { randomUUID } from 'node:crypto';
import { TZDate } from '@date-fns/tz';
import { STANDARD_RISK_LEVELS } from '@fieldvouch/domain';
import { createUpsertItem } from '@fieldvouch/fakes';
import { users } from '@fieldvouch/server/database/schema/index';
import type { Dependencies } from '@fieldvouch/server/dependencies';
import { createOrganisation } from '@fieldvouch/server/setup/createOrganisation';
import { createUser } from '@fieldvouch/server/setup/createUser';
import { extendSchedules } from '@fieldvouch/server/worker/extendSchedules';
import { subDays } from 'date-fns';
import { eq } from 'drizzle-orm';
import { createDemoActor } from './demoActor';
import type { DemoActor } from './demoActor';
import { DEMO_TEAMS } from './demoData';
import { createContractRecords, createDemoItems } from './demoItems';
import { replayHistory } from './history/replayHistory';
import { HISTORY_DAY_COUNT } from './history/visits';
import { DEMO_PASSWORD, DEMO_USERS } from './logins';

const DEMO_ORGANISATION = {
  name: 'Severn Compliance',
  certificatePrefix: 'SEV',
  timeZone: 'Europe/London',
  adminEmail: DEMO_USERS.admin.email,
  adminName: DEMO_USERS.admin.displayName,
  adminPassword: DEMO_PASSWORD,
};

async function createDemoOrganisation(dependencies: Dependencies): Promise<string> {
  const { database, clock } = dependencies;
  const now = new TZDate(clock.now(), DEMO_ORGANISATION.timeZone);
  const setupTime = subDays(clock.now(), HISTORY_DAY_COUNT);
  const { orgId, adminId } = await createOrganisation(database, DEMO_ORGANISATION, setupTime);
  const admin = await createDemoActor(dependencies, adminId);

  const waterTeamId = randomUUID();
  const fireTeamId = randomUUID();
  const riskLevels = STANDARD_RISK_LEVELS.map((level) => ({ id: randomUUID(), ...level }));
  await admin.pushItems(setupTime, [
    createUpsertItem('teams', { id: waterTeamId, name: DEMO_TEAMS.waterTeam }),
    createUpsertItem('teams', { id: fireTeamId, name: DEMO_TEAMS.fireTeam }),
    ...riskLevels.map((riskLevel) => createUpsertItem('risk_levels', riskLevel)),
  ]);

  async function addUser(userKey: keyof typeof DEMO_USERS, teamIds: string[]): Promise<DemoActor> {
    const profile = { ...DEMO_USERS[userKey], teamIds, password: DEMO_PASSWORD };
    const origin = { orgId, createdBy: adminId, now: setupTime };
    return createDemoActor(dependencies, await createUser(database, profile, origin));
  }
  const actors = {
    supervisor: await addUser('supervisor', []),
    engineer: await addUser('engineer', [waterTeamId, fireTeamId]),
    secondEngineer: await addUser('secondEngineer', [fireTeamId]),
  };
  const contracts = createContractRecords({
    engineer: { assigneeUserId: actors.engineer.user.id, assigneeTeamId: null },
    secondEngineer: { assigneeUserId: actors.secondEngineer.user.id, assigneeTeamId: null },
    waterTeam: { assigneeUserId: null, assigneeTeamId: waterTeamId },
    fireTeam: { assigneeUserId: null, assigneeTeamId: fireTeamId },
  });
  await admin.pushItems(setupTime, createDemoItems(contracts, now));

  await replayHistory({ actors, contracts, riskLevels, now });
  // The schedules were saved at setupTime, so their coming jobs are the daily task's to generate.
  await extendSchedules(dependencies);
  return orgId;
}

/** Creates the demo organisation through the production code, unless it exists. Returns its id. */
export async function seedDemoOrganisation(dependencies: Dependencies): Promise<string> {
  const [admin] = await dependencies.database
    .select({ orgId: users.orgId })
    .from(users)
    .where(eq(users.email, DEMO_USERS.admin.email));
  return admin?.orgId ?? createDemoOrganisation(dependencies);
}
