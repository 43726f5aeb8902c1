import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { createTestOrganisation } from '@fieldvouch/fakes';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { organisations } from '../../src/database/schema';
import { newOrganisationSchema } from '../../src/setup/createOrganisation';
import { startTestServer } from '../support/testServer';

const COMMAND_PATH = fileURLToPath(
  new URL('../../src/setup/createOrganisationCommand.ts', import.meta.url),
);
const ADMIN_PASSWORD = 'first-admin-password';

const server = await startTestServer();

function runCommand(overrides, adminPassword = ADMIN_PASSWORD) {
  const options = {
    name: 'Northgate Safety',
    'certificate-prefix': 'NGS',
    'time-zone': 'Europe/London',
    'admin-email': 'ada@example.com',
    'admin-name': 'Ada Admin',
    ...overrides,
  };
  const commandArguments = Object.entries(options).flatMap(([name, value]) =>
    value === undefined ? [] : [`--${name}`, value],
  );
  return spawnSync(process.execPath, ['--import', 'tsx', COMMAND_PATH, ...commandArguments], {
    env: { ...process.env, DATABASE_URL: server.databaseUrl, ADMIN_PASSWORD: adminPassword },
    encoding: 'utf8',
  });
}

describe('create-organisation command', () => {
  it('creates an administrator who can sign in, despite stray spaces and letter case', async () => {
    const { status } = runCommand({
      name: ' Northgate Safety ',
      'time-zone': ' europe/london ',
      'admin-email': ' Ada@Example.COM ',
      'admin-name': ' Ada Admin ',
    });

    const signIn = await server.handleRequest({
      method: 'POST',
      url: '/auth/signin',
      body: { email: 'ada@example.com', password: ADMIN_PASSWORD },
    });
    expect(status).toBe(0);
    expect(signIn.body).toMatchObject({
      user: { displayName: 'Ada Admin', role: 'admin' },
      organisation: { name: 'Northgate Safety', timeZone: 'Europe/London' },
    });
  });

  it('names an unknown time zone', () => {
    expect(runCommand({ 'time-zone': 'Europe/Bristol' })).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('Unknown IANA time zone "Europe/Bristol"'),
    });
  });

  it('names a missing option as it is typed', () => {
    expect(runCommand({ 'admin-email': undefined })).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('Missing options: --admin-email'),
    });
  });

  it('names the variable of a missing password', () => {
    expect(runCommand({}, '')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('Set ADMIN_PASSWORD'),
    });
  });

  it('creates no organisation when the email is in use', async () => {
    const { engineer } = await createTestOrganisation(server);

    const result = runCommand({ name: 'Duplicate', 'admin-email': engineer.email });

    expect(result).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('Email is already in use'),
    });
    expect(await server.database.$count(organisations, eq(organisations.name, 'Duplicate'))).toBe(
      0,
    );
  });
});

describe('newOrganisationSchema', () => {
  const { certificatePrefix, timeZone } = newOrganisationSchema.shape;

  it('trims the certificate prefix and puts it in upper case', () => {
    expect(certificatePrefix.parse(' ngs ')).toBe('NGS');
  });

  it.each(['BST', 'IST', 'EST', 'GMT', '+01:00'])('rejects the ambiguous time zone %s', (name) => {
    expect(() => timeZone.parse(name)).toThrow('Europe/London');
  });

  it('accepts UTC as a time zone', () => {
    expect(timeZone.parse('utc')).toBe('UTC');
  });
});
