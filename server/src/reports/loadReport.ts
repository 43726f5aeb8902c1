import type { Report } from '@fieldvouch/domain';
import type { Dependencies } from '../dependencies';
import { calculateMetrics, countOpenActionsByRisk } from './metrics';
import { selectReportJobs } from './reportJobs';
import type { ReportQuery } from './reportQuery';

/** Reads one snapshot, so that the metrics describe exactly the listed jobs. */
export function loadReport({ database, clock }: Dependencies, query: ReportQuery): Promise<Report> {
  const { orgId, organisation, filters, filterNames } = query;
  const now = clock.now();
  return database.transaction(
    async (snapshot) => {
      const jobs = await selectReportJobs(snapshot, query, now);
      const metrics = calculateMetrics(jobs, await countOpenActionsByRisk(snapshot, orgId, jobs));
      return { generatedAt: now.toISOString(), organisation, filters, filterNames, metrics, jobs };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
