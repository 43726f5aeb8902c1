import { randomUUID } from 'node:crypto';
import { TZDate } from '@date-fns/tz';
import { STANDARD_RISK_LEVELS } from '@fieldvouch/domain';
import { createUpsertItem } from '@fieldvouch/fakes';
import type { ItemFixture } from '@fieldvouch/fakes';
import { users } from '@fieldvouch/server/database/schema/index';
import type { Dependencies } from '@fieldvouch/server/dependencies';
import { createOrganisation } from '@fieldvouch/server/setup/createOrganisation';
import { createUser } from '@fieldvouch/server/setup/createUser';
import { processPush } from '@fieldvouch/server/sync/push';
import { eq } from 'drizzle-orm';
import { DEMO_TEAMS } from './demoData';
import { createDemoItems } from './demoItems';
import { DEMO_PASSWORD, DEMO_USERS } from './logins';

const DEMO_ORGANISATION = {
  name: 'Severn Compliance',
  certificatePrefix: 'SEV',
  timeZone: 'Europe/London',
  adminEmail: DEMO_USERS.admin.email,
  adminName: DEMO_USERS.admin.displayName,
  adminPassword: DEMO_PASSWORD,
};

async function pushDemoItems(
  dependencies: Dependencies,
  orgId: string,
  userId: string,
  items: ItemFixture[],
): Promise<void> {
  const recordedAt = dependencies.clock.now().toISOString();
  const stampedItems = items.map((item) => ({ ...item, recordedAt }));
  const { conflicts } = await processPush(
    dependencies,
    { orgId, user: { id: userId } },
    stampedItems,
  );
  if (conflicts.length > 0)
    throw new Error(`Demo items were rejected: ${JSON.stringify(conflicts)}`);
}

/** Creates the demo organisation through the production code, unless it already exists. */
export async function seedDemoOrganisation(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  if ((await database.$count(users, eq(users.email, DEMO_USERS.admin.email))) > 0) return;

  const now = clock.now();
  const { orgId, adminId } = await createOrganisation(database, DEMO_ORGANISATION, now);
  const waterTeamId = randomUUID();
  const fireTeamId = randomUUID();
  await pushDemoItems(dependencies, orgId, adminId, [
    createUpsertItem('teams', { id: waterTeamId, name: DEMO_TEAMS.waterTeam }),
    createUpsertItem('teams', { id: fireTeamId, name: DEMO_TEAMS.fireTeam }),
    ...STANDARD_RISK_LEVELS.map((level) =>
      createUpsertItem('risk_levels', { id: randomUUID(), ...level }),
    ),
  ]);

  const createDemoUser = (userKey: keyof typeof DEMO_USERS, teamIds: string[]): Promise<string> =>
    createUser(
      database,
      { ...DEMO_USERS[userKey], teamIds, password: DEMO_PASSWORD },
      { orgId, createdBy: adminId, now },
    );
  await createDemoUser('supervisor', []);
  const assignments = {
    engineer: {
      assigneeUserId: await createDemoUser('engineer', [waterTeamId, fireTeamId]),
      assigneeTeamId: null,
    },
    secondEngineer: {
      assigneeUserId: await createDemoUser('secondEngineer', [fireTeamId]),
      assigneeTeamId: null,
    },
    waterTeam: { assigneeUserId: null, assigneeTeamId: waterTeamId },
    fireTeam: { assigneeUserId: null, assigneeTeamId: fireTeamId },
  };
  await pushDemoItems(
    dependencies,
    orgId,
    adminId,
    createDemoItems(assignments, new TZDate(now, DEMO_ORGANISATION.timeZone)),
  );
}
