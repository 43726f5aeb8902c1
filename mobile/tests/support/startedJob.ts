import { createTaskTypeRow, scheduleTestJob, SIGNATURE_PATH_FIXTURE } from '@fieldvouch/fakes';
import { sql } from 'drizzle-orm';
import { findJobDetails } from '@/database/queries/jobs';
import { startJob } from '@/services/jobs/startJob';
import { serialiseJobContent } from '@/services/jobs/submitJob';
import { signInOnPhone } from './testPhone';

/** Schedules a team job with `steps`, signs the engineer in on `testPhone` and starts the job. */
export async function startTestJob(organisation, testPhone, steps = [{}]) {
  const job = await scheduleTestJob(organisation, {
    taskType: createTaskTypeRow({ steps }),
    assigneeTeamId: organisation.team.id,
  });
  const phone = await signInOnPhone(testPhone, organisation.engineer);
  await startJob(phone.context, job.id);
  await phone.syncAll();
  return { phone, job };
}

export function getStepReference(job, stepIndex = 0) {
  return { jobId: job.id, stepId: job.steps[stepIndex].id };
}

export function getOutcome(phone, job, stepIndex = 0) {
  return findJobDetails(phone.database, job.id).outcomes[stepIndex];
}

/** Returns a sign-off whose signature covers the job as the phone stores it now. */
export function createSignOff(phone, job) {
  return {
    signerName: 'Erin Vaughan',
    svgPath: SIGNATURE_PATH_FIXTURE,
    signedContent: serialiseJobContent(findJobDetails(phone.database, job.id)),
  };
}

/** Makes each save fail after it has written its row. Returns the function that ends the fault. */
export function simulateFullStorage({ database }) {
  database.run(sql`
    create trigger full_storage before insert on outbox
    begin select raise(abort, 'database or disk is full'); end`);
  return () => database.run(sql`drop trigger full_storage`);
}
