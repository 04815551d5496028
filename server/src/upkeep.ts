import { sweep } from './auth/sweep';
import { resumeDeletions } from './rooms/deletion';
import type { Services } from './services';

const EVERY_MS = 3_600_000;

/** Runs the work that no request asks for. Resolves with the way to stop. */
export async function startUpkeep(services: Services): Promise<() => void> {
  const attempt = (task: (services: Services) => Promise<void>): Promise<void> =>
    task(services).catch((err) => services.log.warn({ err }, 'Upkeep failed; will try again'));

  await attempt(resumeDeletions);
  const timer = setInterval(() => [sweep, resumeDeletions].forEach(attempt), EVERY_MS);
  return () => clearInterval(timer);
}
