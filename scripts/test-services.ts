// Runs the server's tests on a scratch PostgreSQL, with Redis for those of several servers.
import { once } from 'node:events';
import { startPostgres, startRedis } from '../server/testing/services';
import { launch } from './lib/run';

const filters = process.argv.length > 2 ? process.argv.slice(2) : ['server/', '.fault.test.ts'];
const [postgres, redis] = await Promise.all([startPostgres(), startRedis()]);
const vitest = launch('vitest', ['run', ...filters], {
  env: { TEST_DATABASE_URL: postgres.url, TEST_REDIS_URL: redis.url },
});
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => vitest.kill());

const [code] = await once(vitest, 'close');
await Promise.all([postgres.dispose(), redis.dispose()]);
process.exitCode = code ?? 1;
