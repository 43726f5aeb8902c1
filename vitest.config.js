import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@/': fileURLToPath(new URL('./mobile/', import.meta.url)) } },
  test: {
    // Jest runs the tests that need React Native: mobile/tests/adapters and mobile/tests/screens.
    include: [
      '{domain,server}/tests/**/*.test.ts',
      'mobile/tests/services/**/*.test.ts',
      'tests/**/*.test.ts',
    ],
    env: { TZ: 'UTC' },
    // The code under test has no module-level state, so files can share their imports.
    isolate: false,
    // Uses every core, up to what PostgreSQL's default 100 connections allow.
    maxWorkers: Math.min(availableParallelism(), 4),
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
