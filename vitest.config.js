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
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
