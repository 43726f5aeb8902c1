import fastifyCors from '@fastify/cors';
import { runCommand } from '@fieldvouch/server/command';
import { findPortalUrl } from '@fieldvouch/server/portal/customers';
import { closeOnSignal, createServer } from '@fieldvouch/server/server';
import { createDatabaseIfAbsent } from './databases';
import { DEMO_PORTAL_CUSTOMER } from './demo/demoData';
import { DEMO_PASSWORD, DEMO_USERS } from './demo/logins';
import { seedDemoOrganisation } from './demo/seedDemoOrganisation';
import { readDevelopmentConfig } from './environment';

const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

await runCommand(async () => {
  const config = readDevelopmentConfig();
  await createDatabaseIfAbsent(config.databaseUrl);
  const { app, dependencies } = await createServer(config, {
    level: 'warn',
    registerPlugins: (rootScope) =>
      rootScope.register(fastifyCors, { origin: PREVIEW_ORIGIN_PATTERN }),
  });
  const orgId = await seedDemoOrganisation(dependencies);
  const portalUrl = await findPortalUrl(dependencies, orgId, DEMO_PORTAL_CUSTOMER);
  closeOnSignal(app);
  await app.listen({ host: config.host, port: config.port });

  console.log(`API ready at ${config.publicUrl}`);
  if (portalUrl) console.log(`Portal of ${DEMO_PORTAL_CUSTOMER}: ${portalUrl}`);
  console.log(`Test logins, all with the password ${DEMO_PASSWORD}:`);
  for (const { email, displayName, role } of Object.values(DEMO_USERS)) {
    console.log(`  ${email.padEnd(28)} ${role.padEnd(11)} ${displayName}`);
  }
});
