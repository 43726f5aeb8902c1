import { randomUUID } from 'node:crypto';
import { STANDARD_RISK_LEVELS } from '@fieldvouch/domain';
import type {
  Job,
  RiskLevelRow,
  Role,
  ScheduleRow,
  SiteRow,
  StepRow,
  TaskTypeRow,
  TeamRow,
} from '@fieldvouch/domain';
import { createUpsertItem } from '../fixtures/itemFixtures';
import {
  createRiskLevelRow,
  createScheduleRow,
  createSiteRow,
  createTaskTypeRow,
  createTeamRow,
} from '../fixtures/setupFixtures';
import { TestClient } from './TestClient';
import type { TestServer } from './testServer';

export interface TestOrganisation {
  orgId: string;
  /** Amara Okafor */
  admin: TestClient;
  /** Sam Whitfield */
  supervisor: TestClient;
  /** Erin Vaughan, a member of `team`. */
  engineer: TestClient;
  /** Tom Reilly, an engineer and a member of `team`. */
  teammate: TestClient;
  team: TeamRow;
  site: SiteRow;
  /** Very low, Low, Medium, High and Critical, with scores 1 to 5. */
  riskLevels: RiskLevelRow[];
}

export interface TestJob extends Job {
  steps: StepRow[];
  taskType: TaskTypeRow;
  schedule: ScheduleRow;
}

export async function addTestUser(
  server: TestServer,
  orgId: string,
  profile: { displayName: string; role: Role; teamIds?: string[] },
): Promise<TestClient> {
  const email = `${profile.role}-${randomUUID()}@example.com`;
  const { userId, token } = await server.addUser(orgId, { teamIds: [], ...profile, email });
  return new TestClient(server, userId, email, token);
}

/** Creates a separate organisation, so that tests can share one server. */
export async function createTestOrganisation(server: TestServer): Promise<TestOrganisation> {
  const orgId = await server.addOrganisation();
  const admin = await addTestUser(server, orgId, { displayName: 'Amara Okafor', role: 'admin' });
  const team = createTeamRow();
  const site = createSiteRow();
  const riskLevels = STANDARD_RISK_LEVELS.map((riskLevel) => createRiskLevelRow(riskLevel));
  await admin.pushAcceptedItems([
    createUpsertItem('teams', team),
    createUpsertItem('sites', site),
    ...riskLevels.map((riskLevel) => createUpsertItem('risk_levels', riskLevel)),
  ]);

  const teamIds = [team.id];
  return {
    orgId,
    admin,
    team,
    site,
    riskLevels,
    supervisor: await addTestUser(server, orgId, {
      displayName: 'Sam Whitfield',
      role: 'supervisor',
    }),
    engineer: await addTestUser(server, orgId, {
      displayName: 'Erin Vaughan',
      role: 'engineer',
      teamIds,
    }),
    teammate: await addTestUser(server, orgId, {
      displayName: 'Tom Reilly',
      role: 'engineer',
      teamIds,
    }),
  };
}

/**
 * Saves a schedule and returns its earliest job. By default it is a one-off for `engineer` at
 * `site`. `taskType` is pushed first; the server rejects it, harmlessly, when it already exists.
 */
export async function scheduleTestJob(
  { admin, supervisor, engineer, site }: TestOrganisation,
  {
    taskType = createTaskTypeRow(),
    ...overrides
  }: Partial<ScheduleRow> & { taskType?: TaskTypeRow } = {},
): Promise<TestJob> {
  const assigneeUserId = overrides.assigneeTeamId ? null : engineer.userId;
  const schedule = createScheduleRow({
    siteId: site.id,
    taskTypeId: taskType.id,
    assigneeUserId,
    ...overrides,
  });
  await admin.pushItems([createUpsertItem('task_types', taskType)]);
  await supervisor.pushAcceptedItems([createUpsertItem('schedules', schedule)]);

  const { jobs } = await supervisor.pullRows();
  const [job] = jobs
    .filter(({ scheduleId }) => scheduleId === schedule.id)
    .sort((left, right) => left.due.localeCompare(right.due));
  if (!job)
    throw new Error(`Schedule generated no job: start=${schedule.start}, rule=${schedule.rule}`);
  return { ...job, steps: taskType.steps, taskType, schedule };
}
