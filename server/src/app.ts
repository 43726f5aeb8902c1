import fastifyCompress from '@fastify/compress';
import fastifyHelmet from '@fastify/helmet';
import { fastify } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { registerAuditRoutes } from './audit/routes';
import { addAuthenticationHook } from './auth/permissions';
import { registerSessionRoutes, registerSignInRoute } from './auth/routes';
import { registerCertificateRoutes } from './certificates/routes';
import type { App, Dependencies } from './dependencies';
import { handleError, handleUnknownRoute } from './http/errorHandler';
import { createLoggerOptions } from './http/logging';
import type { LogOptions } from './http/logging';
import { registerJobRoutes } from './jobs/routes';
import { registerNotificationRoutes } from './notifications/routes';
import { registerPhotoRoutes } from './photos/routes';
import { registerPortal } from './portal/routes';
import { registerReportRoutes } from './reports/routes';
import { registerSetupRoutes } from './setup/routes';
import { registerSyncRoutes } from './sync/routes';

export interface AppOptions extends LogOptions {
  /** Runs before the routes are added, so that its hooks precede authentication. */
  registerPlugins?(app: App): PromiseLike<unknown>;
}

function registerPublicRoutes(app: App, dependencies: Dependencies): void {
  app.get('/health', { logLevel: 'warn' }, (_request, reply) => reply.status(204).send());
  registerSignInRoute(app, dependencies);
}

async function registerAuthenticatedRoutes(app: App, dependencies: Dependencies): Promise<void> {
  addAuthenticationHook(app, dependencies);
  registerAuditRoutes(app, dependencies);
  registerCertificateRoutes(app, dependencies);
  registerJobRoutes(app, dependencies);
  registerNotificationRoutes(app, dependencies);
  await registerPhotoRoutes(app, dependencies);
  registerReportRoutes(app, dependencies);
  registerSessionRoutes(app, dependencies);
  registerSetupRoutes(app, dependencies);
  registerSyncRoutes(app, dependencies);
}

export async function buildApp(
  dependencies: Dependencies,
  { registerPlugins, ...logOptions }: AppOptions,
): Promise<App> {
  const app = fastify({
    logger: createLoggerOptions(logOptions),
    // The default, 'error', would let one malformed push item reject its whole request.
    onProtoPoisoning: 'remove',
    onConstructorPoisoning: 'remove',
  }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleUnknownRoute);

  await app.register(fastifyHelmet, {
    contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: ["'none'"] } },
    // These do nothing for JSON or for pages without scripts, and would enlarge every sync.
    originAgentCluster: false,
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });
  await app.register(fastifyCompress, { encodings: ['gzip'], globalDecompression: false });
  // Android's HTTP client has a disk cache, which must not hold or replay users' data.
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  await registerPlugins?.(app);

  registerPublicRoutes(app, dependencies);
  await app.register(async (scope: App) => registerPortal(scope, dependencies), {
    prefix: '/portal',
  });
  await app.register((scope: App) => registerAuthenticatedRoutes(scope, dependencies));
  return app;
}
