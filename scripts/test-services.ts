// Runs the server's tests on a scratch PostgreSQL, with Redis for those of several servers.
import { startPostgres, startRedis } from '../server/testing/services';
import { run } from './lib/run';

const filters = process.argv.length > 2 ? process.argv.slice(2) : ['server/'];
const [postgres, redis] = await Promise.all([startPostgres(), startRedis()]);
try {
  await run('vitest', ['run', ...filters], {
    env: { TEST_DATABASE_URL: postgres.url, TEST_REDIS_URL: redis.url },
  });
} catch {
  // Vitest has said what failed.
  process.exitCode = 1;
} finally {
  await Promise.all([postgres.dispose(), redis.dispose()]);
}
