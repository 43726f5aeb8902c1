import path from 'node:path';
import fastifyStatic from '@fastify/static';
import { REPOSITORY_ROOT, startServerProcess } from '@fieldvouch/dev-server/serverProcess';
import { createTemporaryStorage } from '@fieldvouch/dev-server/temporaryStorage';
import { test as baseTest } from '@playwright/test';
import { fastify } from 'fastify';

/** The dev server entry, with its demo organisation, on a database of its own. */
async function provideServer({}, provide) {
  const { variables, deleteStorage } = await createTemporaryStorage();
  const server = await startServerProcess('dev/server/src/main.ts', variables);
  await provide({ ...server, databaseUrl: variables.DATABASE_URL });
  await server.stopProcess();
  await deleteStorage();
}

/** Serves the exported preview as a single-page app. */
async function providePreviewUrl({}, provide) {
  const app = fastify({ forceCloseConnections: true });
  await app.register(fastifyStatic, { root: path.join(REPOSITORY_ROOT, 'dev/preview/dist') });
  app.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  await provide(await app.listen({ host: '127.0.0.1', port: 0 }));
  await app.close();
}

export const test = baseTest.extend({
  server: [provideServer, { scope: 'worker' }],
  previewUrl: [providePreviewUrl, { scope: 'worker' }],
  baseURL: ({ previewUrl }, provide) => provide(previewUrl),

  /** Returns a function that opens the app in a new browser context, which acts as one phone. */
  openPhone: async ({ browser, server, previewUrl }, provide) => {
    const contexts = [];
    await provide(async () => {
      // Chromium requires this permission before a page served by `route` may call loopback.
      const context = await browser.newContext({ permissions: ['local-network-access'] });
      contexts.push(context);
      await context.addInitScript((apiUrl) => localStorage.setItem('apiUrl', apiUrl), server.url);
      // A phone has the app installed, so its files must load while the context is offline.
      await context.route(`${previewUrl}/**`, async (route) =>
        route.fulfill({ response: await route.fetch() }),
      );
      const page = await context.newPage();
      page.on('dialog', (dialog) => dialog.accept());
      await page.goto('/');
      return page;
    });
    for (const context of contexts) {
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      await context.close();
    }
  },
});
