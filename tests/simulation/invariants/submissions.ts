import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { auditEvents } from '../../../server/src/database/schema';
import { selectServerEvents, selectServerRecords } from './serverState';

// Invariant: from its Submit until it is reopened, a job's rows do not change, and they hold the
// answers that its signer saw.

/** Maps each answered `stepId` to its value. */
export function getAnswerValues(answers) {
  const filledAnswers = answers.filter(({ value }) => value !== '');
  return Object.fromEntries(filledAnswers.map(({ stepId, value }) => [stepId, value]));
}

/** Omits what may arrive after Submit: a photo's file, and the photos of actions. */
async function selectSubmittedRows(world, jobId) {
  const rows = {};
  for (const tableName of ['step_answers', 'asset_checks', 'photos']) {
    rows[tableName] = (await selectServerRecords(world, tableName))
      .filter((row) => row.jobId === jobId && !row.actionId)
      .map(({ remotePath: _remotePath, ...row }) => row);
  }
  return rows;
}

export async function expectSubmissionsUnchanged(world) {
  const { signedValuesByItemId, submittedRowsByItemId } = world;
  const submitEvents = await selectServerEvents(world, eq(auditEvents.action, 'submitted'));

  for (const job of await selectServerRecords(world, 'jobs')) {
    if (job.status === 'scheduled' || job.status === 'in_progress') continue;
    const { id: itemId } = submitEvents.findLast(({ jobId }) => jobId === job.id);
    const rows = await selectSubmittedRows(world, job.id);
    if (!submittedRowsByItemId.has(itemId)) submittedRowsByItemId.set(itemId, rows);

    expect(rows, 'submitted rows').toEqual(submittedRowsByItemId.get(itemId));
    expect(getAnswerValues(rows.step_answers), 'signed values').toEqual(
      signedValuesByItemId.get(itemId),
    );
  }
}
