import { idSchema } from '@fieldvouch/domain';
import type { FastifyError } from 'fastify';
import { z } from 'zod';
import { sendCertificateFile } from '../certificates/certificateFiles';
import type { App, Dependencies } from '../dependencies';
import { getPortalUrl } from './customers';
import { CONTENT_SECURITY_POLICY, sendCertificatesPage, sendErrorPage } from './pages';
import { requireCustomerCertificate, requirePortalCustomer, selectPortalSites } from './queries';

const tokenParamsSchema = z.object({ token: z.hex() });
const downloadParamsSchema = tokenParamsSchema.extend({ id: idSchema });

/** `app` must be a scope of its own, because its errors are answered with HTML pages. */
export function registerPortal(app: App, { database, fileStore, publicUrl }: Dependencies): void {
  app.addHook('onRequest', async (_request, reply) => {
    reply.headers({
      'content-security-policy': CONTENT_SECURITY_POLICY,
      'referrer-policy': 'no-referrer',
      'x-robots-tag': 'noindex, nofollow, noarchive',
    });
  });
  app.setNotFoundHandler((_request, reply) => sendErrorPage(reply, 404));
  app.setErrorHandler((error: FastifyError, request, reply) => {
    // A malformed link gets the same page as a revoked one.
    if ((error.statusCode ?? 500) < 500) return sendErrorPage(reply, 404);
    request.log.error({ err: error }, 'Request failed');
    return sendErrorPage(reply, 500);
  });

  for (const url of ['/:token', '/:token/']) {
    app.get(url, { schema: { params: tokenParamsSchema } }, async (request, reply) => {
      const { token } = request.params;
      const customer = await requirePortalCustomer(database, token);
      const sites = await selectPortalSites(database, customer.id);
      const portalPath = new URL(getPortalUrl(publicUrl, token)).pathname;
      return sendCertificatesPage(reply, { customer, sites, portalPath });
    });
  }

  app.get(
    '/:token/certificates/:id',
    { schema: { params: downloadParamsSchema } },
    async ({ params }, reply) => {
      const customer = await requirePortalCustomer(database, params.token);
      const certificate = await requireCustomerCertificate(database, customer.id, params.id);
      return sendCertificateFile(reply, fileStore, certificate);
    },
  );
}
