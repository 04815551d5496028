import { resumeAccountDeletions } from './account/deletion';
import { sweep } from './auth/sweep';
import { forgetCleared } from './outcomes/cleared';
import { resumeRoomDeletions } from './rooms/deletion';
import type { Services } from './services';

const EVERY_MS = 3_600_000;

const TASKS = [resumeRoomDeletions, resumeAccountDeletions, forgetCleared, sweep];

/** Runs the work that no request asks for, now and hourly. Resolves with the way to stop. */
export async function startUpkeep(services: Services): Promise<() => void> {
  async function runTasks(): Promise<void> {
    for (const task of TASKS) {
      await task(services).catch((err) =>
        services.log.warn({ err }, 'Upkeep failed; will try again'),
      );
    }
  }

  await runTasks();
  const timer = setInterval(runTasks, EVERY_MS);
  return () => clearInterval(timer);
}
