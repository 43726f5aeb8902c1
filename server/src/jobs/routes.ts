import { createEmptyPulledRows } from '@fieldvouch/domain';
import { requireRole } from '../auth/permissions';
import type { App, Dependencies } from '../dependencies';
import { idParamsSchema } from '../http/params';
import { requireReadableJob } from './jobAccess';
import { selectRowsOfJob } from './jobRows';

export function registerJobRoutes(app: App, { database }: Dependencies): void {
  app.get('/jobs/:id', { schema: { params: idParamsSchema } }, async (request) => {
    const session = requireRole(request, 'supervisor');
    const job = await requireReadableJob(database, session, request.params.id);
    const jobRows = await selectRowsOfJob(database, session.orgId, job);
    return { rows: { ...createEmptyPulledRows(), ...jobRows } };
  });
}
