import { expect, it } from 'vitest';
import { readConfig } from '../src/config';
import { getConnectionAdvice } from '../src/database/connectionErrors';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://fieldvouch@localhost/fieldvouch',
  PUBLIC_URL: 'https://fieldvouch.example',
  FILE_STORAGE_DIRECTORY: '/var/lib/fieldvouch',
};

it('listens on loopback by default', () => {
  expect(readConfig(ENVIRONMENT)).toMatchObject({ host: '127.0.0.1', port: 3000 });
});

it('removes stray spaces and a trailing slash from PUBLIC_URL', () => {
  const { publicUrl } = readConfig({ ...ENVIRONMENT, PUBLIC_URL: ' https://fieldvouch.example/ ' });

  expect(publicUrl).toBe('https://fieldvouch.example');
});

it.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://localhost/fieldvouch'],
  ['PUBLIC_URL', 'fieldvouch.example'],
  ['FILE_STORAGE_DIRECTORY', ' '],
  ['PORT', '70000'],
])('names %s when its value is %s', (name, value) => {
  expect(() => readConfig({ ...ENVIRONMENT, [name]: value })).toThrow(name);
});

it.each([
  ['no server', { code: 'ECONNREFUSED' }, 'Start one'],
  ['no such role', { code: '28000' }, 'createuser'],
  ['a wrong password', { code: '28P01' }, 'USER:PASSWORD'],
  ['a missing password', { message: 'SASL: client password must be a string' }, 'USER:PASSWORD'],
])('says what to do about %s', (_description, errorFields, expectedAdvice) => {
  expect(getConnectionAdvice(Object.assign(new Error(), errorFields))).toContain(expectedAdvice);
});
