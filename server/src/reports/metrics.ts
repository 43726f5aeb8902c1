import type { ReportJob, ReportMetrics, RiskCount, Timeliness } from '@fieldvouch/domain';
import { and, count, eq } from 'drizzle-orm';
import { matchAnyId } from '../database/conditions';
import type { Executor } from '../database/connection';
import { selectRecords } from '../database/records';
import { remedialActions } from '../database/schema';

/** Lists every active risk level, and an archived or absent one only when it has open actions. */
export async function countOpenActionsByRisk(
  snapshot: Executor,
  orgId: string,
  jobs: ReportJob[],
): Promise<RiskCount[]> {
  const jobIds = jobs.filter((job) => job.openActionCount > 0).map((job) => job.id);
  const groups = await snapshot
    .select({ riskLevelId: remedialActions.riskLevelId, actionCount: count() })
    .from(remedialActions)
    .where(and(matchAnyId(remedialActions.jobId, jobIds), eq(remedialActions.status, 'open')))
    .groupBy(remedialActions.riskLevelId);
  const actionCounts = new Map(groups.map((group) => [group.riskLevelId, group.actionCount]));

  const riskCounts: RiskCount[] = (await selectRecords(snapshot, orgId, 'risk_levels'))
    .filter(({ id, archivedAt }) => archivedAt === null || actionCounts.has(id))
    .sort((left, right) => right.score - left.score || left.label.localeCompare(right.label))
    .map(({ id, label, score }) => ({
      riskLevel: { id, label, score },
      actionCount: actionCounts.get(id) ?? 0,
    }));
  const unratedCount = actionCounts.get(null);
  return unratedCount
    ? [...riskCounts, { riskLevel: null, actionCount: unratedCount }]
    : riskCounts;
}

function calculateSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function calculateMetrics(jobs: ReportJob[], openActionsByRisk: RiskCount[]): ReportMetrics {
  const countJobs = (timeliness: Timeliness): number =>
    jobs.filter((job) => job.timeliness === timeliness).length;
  const onTimeJobCount = countJobs('on_time');
  const lateJobCount = countJobs('late');
  const doneOrDueJobCount = onTimeJobCount + lateJobCount;
  const scores = jobs.flatMap((job) => job.score ?? []);
  return {
    jobCount: jobs.length,
    onTimeJobCount,
    lateJobCount,
    onTimePercentage: doneOrDueJobCount === 0 ? null : (onTimeJobCount * 100) / doneOrDueJobCount,
    overdueJobCount: jobs.filter((job) => job.isOverdue).length,
    scoredJobCount: scores.length,
    averageScore: scores.length === 0 ? null : calculateSum(scores) / scores.length,
    openActionCount: calculateSum(jobs.map((job) => job.openActionCount)),
    openActionsByRisk,
  };
}
