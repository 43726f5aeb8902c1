import { randomUUID } from 'node:crypto';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { createTestOrganisation } from '@fieldvouch/fakes';
import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer';

/** Every other route must require a bearer token. A portal URL holds its own credential. */
const PUBLIC_URLS = [
  '/health',
  '/auth/signin',
  '/portal/:token',
  '/portal/:token/',
  '/portal/:token/certificates/:id',
];

const routes = [];

function recordRoutes({ fastify }) {
  fastify.addHook('onRoute', ({ method, url }) => void routes.push({ method, url }));
}

// Fastify publishes each new instance on this channel, before any route is added to it.
subscribe('fastify.initialization', recordRoutes);
const server = await startTestServer();
unsubscribe('fastify.initialization', recordRoutes);

const { admin } = await createTestOrganisation(server);
await admin.sendRequest('POST', '/auth/signout', {});

it('finds both the public and the authenticated routes', () => {
  const urls = routes.map(({ url }) => url);

  expect(urls).toEqual(expect.arrayContaining([...PUBLIC_URLS, '/sync/push', '/photos/:id']));
});

describe.each(routes.filter(({ url }) => !PUBLIC_URLS.includes(url)))('$method $url', (route) => {
  it.each([
    ['no token', undefined],
    ['an unknown token', 'unknown'],
    ['a revoked token', admin.token],
  ])('answers 401 to %s', async (_description, token) => {
    const url = route.url.replaceAll(/:\w+/g, randomUUID());

    const { statusCode } = await server.app.inject({
      method: route.method,
      url,
      headers: token ? { authorization: `Bearer ${token}` } : {},
    });

    expect(statusCode).toBe(401);
  });
});
