import { getPushStatusCode, MAX_PUSH_BYTES, pushRequestSchema } from '@fieldvouch/domain';
import { z } from 'zod';
import { requireRole } from '../auth/permissions';
import type { App, Dependencies } from '../dependencies';
import { cursorSchema } from './cursor';
import { processPull } from './pull';
import { processPush } from './push';

const pullQuerySchema = z.object({
  since: z.preprocess((since) => since || undefined, cursorSchema.optional()),
});

export function registerSyncRoutes(app: App, dependencies: Dependencies): void {
  app.post(
    '/sync/push',
    // The response is a list of random ids, a tenth of the request's size, which compresses poorly.
    { bodyLimit: MAX_PUSH_BYTES, compress: false, schema: { body: pushRequestSchema } },
    async (request, reply) => {
      const session = requireRole(request, 'engineer');
      const response = await processPush(dependencies, session, request.body.items);
      return reply.status(getPushStatusCode(response)).send(response);
    },
  );

  app.get('/sync/pull', { schema: { querystring: pullQuerySchema } }, (request) => {
    const session = requireRole(request, 'engineer');
    return processPull(dependencies, session, request.query.since);
  });
}
