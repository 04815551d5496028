import { fileURLToPath } from 'node:url';
import { defaultExclude, defineConfig } from 'vitest/config';

/** These need PostgreSQL and Redis, which `npm run test:services` starts. */
const NEEDS_SERVICES = ['**/*.cluster.test.ts', '**/*.fault.test.ts'];

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('app/src', import.meta.url)) } },
  test: {
    include: ['**/*.test.ts'],
    exclude: [
      ...defaultExclude,
      '.cache/**',
      ...(process.env.TEST_REDIS_URL ? [] : NEEDS_SERVICES),
    ],
    // These only catch a hang: a busy machine must not fail a test.
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
