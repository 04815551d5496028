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
    testTimeout: 30_000,
    hookTimeout: 30_000,
  },
});
