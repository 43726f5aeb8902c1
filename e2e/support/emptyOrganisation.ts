import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { REPOSITORY_ROOT } from '@fieldvouch/dev-server/serverProcess';

/** Runs `npm run create-organisation` on the database of `server`. Resolves the admin's login. */
export async function createEmptyOrganisation(server) {
  const email = `admin-${randomUUID().slice(0, 8)}@example.com`;
  const password = 'first-admin-password';
  await promisify(execFile)(
    'npm',
    [
      'run',
      'create-organisation',
      '--',
      '--name=Northgate Safety',
      '--certificate-prefix=NGS',
      '--time-zone=Europe/London',
      `--admin-email=${email}`,
      '--admin-name=Ada Admin',
    ],
    {
      cwd: REPOSITORY_ROOT,
      env: { ...process.env, DATABASE_URL: server.databaseUrl, ADMIN_PASSWORD: password },
    },
  );
  return { email, password };
}
