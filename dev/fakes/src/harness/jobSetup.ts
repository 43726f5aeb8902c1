import { createCompletionItems, createStartItem } from '../fixtures/jobFixtures';
import { createTestOrganisation, scheduleTestJob } from './testOrganisation';
import type { TestJob, TestOrganisation } from './testOrganisation';
import type { TestServer } from './testServer';

/** A new organisation with one job of one pass/fail step. */
export interface JobSetup extends TestOrganisation {
  job: TestJob;
}

export async function setUpScheduledJob(server: TestServer): Promise<JobSetup> {
  const organisation = await createTestOrganisation(server);
  return { ...organisation, job: await scheduleTestJob(organisation) };
}

/** The job is scheduled for the team of `engineer` and `teammate`. */
export async function setUpTeamJob(server: TestServer): Promise<JobSetup> {
  const organisation = await createTestOrganisation(server);
  const job = await scheduleTestJob(organisation, { assigneeTeamId: organisation.team.id });
  return { ...organisation, job };
}

export async function setUpStartedJob(server: TestServer): Promise<JobSetup> {
  const setup = await setUpScheduledJob(server);
  await setup.engineer.pushAcceptedItems([createStartItem(setup.job)]);
  return setup;
}

export async function setUpSubmittedJob(server: TestServer): Promise<JobSetup> {
  const setup = await setUpScheduledJob(server);
  await setup.engineer.pushAcceptedItems(createCompletionItems(setup.job));
  return setup;
}
