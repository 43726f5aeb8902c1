import { reportFiltersSchema } from '@fieldvouch/domain';
import { requireRole } from '../auth/permissions';
import type { App, Dependencies } from '../dependencies';
import { idParamsSchema } from '../http/params';
import { sendPdf } from '../http/sendPdf';
import { createTaskQueue } from '../taskQueue';
import { loadReport } from './loadReport';
import { selectRecentActivity } from './recentActivity';
import { createReportFile, openReportFile } from './reportFiles';
import { createReportQuery } from './reportQuery';

const MAX_SHORT_PDF_JOB_COUNT = 1000;

export function registerReportRoutes(app: App, dependencies: Dependencies): void {
  const { database } = dependencies;
  // One task at a time in each queue bounds memory. A long PDF delays only other long PDFs.
  const enqueueLoad = createTaskQueue();
  const enqueueShortPdf = createTaskQueue();
  const enqueueLongPdf = createTaskQueue();

  app.get('/reports', { schema: { querystring: reportFiltersSchema } }, async (request) => {
    const { orgId } = requireRole(request, 'supervisor');
    const query = await createReportQuery(database, orgId, request.query);
    return enqueueLoad(() => loadReport(dependencies, query));
  });

  app.get('/reports/activity', async (request) => {
    const { orgId } = requireRole(request, 'supervisor');
    return { entries: await selectRecentActivity(database, orgId) };
  });

  app.post('/reports/pdf', { schema: { body: reportFiltersSchema } }, async (request) => {
    const { orgId } = requireRole(request, 'supervisor');
    const query = await createReportQuery(database, orgId, request.body);
    const enqueuePdf = query.jobCount > MAX_SHORT_PDF_JOB_COUNT ? enqueueLongPdf : enqueueShortPdf;
    return enqueuePdf(() => createReportFile(dependencies, query));
  });

  app.get('/reports/:id/pdf', { schema: { params: idParamsSchema } }, async (request, reply) => {
    const { orgId } = requireRole(request, 'supervisor');
    const { baseName, content } = await openReportFile(dependencies, orgId, request.params.id);
    return sendPdf(reply, baseName, content);
  });
}
