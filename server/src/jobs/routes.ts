import { createEmptyPulledRows, getPulledJob } from '@fieldvouch/domain';
import { eq } from 'drizzle-orm';
import { requireRole } from '../auth/permissions';
import { selectRecords } from '../database/records';
import { jobs } from '../database/schema';
import type { App, Dependencies } from '../dependencies';
import { idParamsSchema } from '../http/params';
import { requireReadableJob } from './jobAccess';
import { selectRowsOfJob } from './jobRows';

export function registerJobRoutes(app: App, { database }: Dependencies): void {
  app.get('/jobs/unpublished', async (request) => {
    const { orgId } = requireRole(request, 'supervisor');
    const approvedJobs = await selectRecords(database, orgId, 'jobs', eq(jobs.status, 'approved'));
    return { jobs: approvedJobs.map(getPulledJob) };
  });

  app.get('/jobs/:id', { schema: { params: idParamsSchema } }, async (request) => {
    const session = requireRole(request, 'supervisor');
    const job = await requireReadableJob(database, session, request.params.id);
    const jobRows = await selectRowsOfJob(database, session.orgId, job);
    return { rows: { ...createEmptyPulledRows(), ...jobRows } };
  });
}
