import { formatAnswerValue } from '@fieldvouch/domain';
import { and, desc, eq, isNotNull, ne } from 'drizzle-orm';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { findRecord } from '@/database/records';
import { jobs, stepAnswers, stepTemplates } from '@/database/schema';

export interface PreviousAnswer {
  /** Formatted with the unit that the step had on that visit. */
  text: string;
  answeredAt: string;
}

/** Returns the latest signed-off answer to the step `stepKey` at the site of the job `jobId`. */
export function findPreviousAnswer(
  database: SqliteDatabase,
  jobId: string,
  stepKey: string,
): PreviousAnswer | null {
  const job = findRecord(database, 'jobs', jobId);
  if (!job) return null;

  const row = database
    .select({ step: stepTemplates, value: stepAnswers.value, answeredAt: stepAnswers.answeredAt })
    .from(jobs)
    .innerJoin(stepAnswers, eq(stepAnswers.jobId, jobs.id))
    .innerJoin(stepTemplates, eq(stepTemplates.id, stepAnswers.stepId))
    .where(
      and(
        eq(jobs.siteId, job.siteId),
        eq(jobs.taskTypeId, job.taskTypeId),
        isNotNull(jobs.firstSignedAt),
        ne(jobs.id, jobId),
        eq(stepTemplates.stepKey, stepKey),
        ne(stepAnswers.value, ''),
      ),
    )
    .orderBy(desc(jobs.firstSignedAt))
    .limit(1)
    .get();
  return row ? { text: formatAnswerValue(row.step, row.value), answeredAt: row.answeredAt } : null;
}
