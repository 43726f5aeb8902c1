import { requireRole } from '../auth/permissions';
import type { App, Dependencies } from '../dependencies';
import { idParamsSchema } from '../http/params';
import { requireReadableJob } from '../jobs/jobAccess';
import { selectJobAuditEvents } from './auditEvents';

export function registerAuditRoutes(app: App, { database }: Dependencies): void {
  app.get('/jobs/:id/audit-events', { schema: { params: idParamsSchema } }, async (request) => {
    const session = requireRole(request, 'engineer');
    const job = await requireReadableJob(database, session, request.params.id);
    return { auditEvents: await selectJobAuditEvents(database, job.id) };
  });
}
