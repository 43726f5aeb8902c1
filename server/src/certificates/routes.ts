import { and, eq } from 'drizzle-orm';
import { requireRole } from '../auth/permissions';
import type { Session } from '../auth/sessions';
import type { Executor } from '../database/connection';
import { certificates } from '../database/schema';
import type { App, Dependencies } from '../dependencies';
import { HttpError } from '../http/errors';
import { idParamsSchema } from '../http/params';
import { requireReadableJob } from '../jobs/jobAccess';
import { getPortalLink, replacePortalLink } from '../portal/customers';
import { createTaskQueue } from '../taskQueue';
import { sendCertificateFile } from './certificateFiles';
import { publishJob } from './publishJob';

/** A user may read the certificate of any job that they may read. */
async function requireReadableCertificate(
  executor: Executor,
  session: Session,
  certificateId: string,
): Promise<typeof certificates.$inferSelect> {
  const [certificate] = await executor
    .select()
    .from(certificates)
    .where(and(eq(certificates.orgId, session.orgId), eq(certificates.id, certificateId)));
  if (!certificate) {
    throw new HttpError('not_found', `Certificate not found: certificateId=${certificateId}`);
  }
  await requireReadableJob(executor, session, certificate.jobId);
  return certificate;
}

export function registerCertificateRoutes(app: App, dependencies: Dependencies): void {
  const { database, fileStore } = dependencies;
  const options = { schema: { params: idParamsSchema } };
  // One publication at a time bounds memory, and no two in this process render the same number.
  const enqueuePublication = createTaskQueue();

  app.post('/jobs/:id/publish', options, async (request) => {
    const session = requireRole(request, 'supervisor');
    return enqueuePublication(() => publishJob(dependencies, session, request.params.id));
  });

  app.get('/certificates/:id/pdf', options, async (request, reply) => {
    const session = requireRole(request, 'engineer');
    const certificate = await requireReadableCertificate(database, session, request.params.id);
    return sendCertificateFile(reply, fileStore, certificate);
  });

  app.get('/certificates/:id/portal-link', options, async (request) => {
    const session = requireRole(request, 'supervisor');
    const certificate = await requireReadableCertificate(database, session, request.params.id);
    return getPortalLink(dependencies, certificate.id);
  });

  app.post('/certificates/:id/portal-link', options, async (request) => {
    const session = requireRole(request, 'supervisor');
    const certificate = await requireReadableCertificate(database, session, request.params.id);
    return replacePortalLink(dependencies, session, certificate);
  });
}
