import type { ChildProcess, SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import spawn from 'cross-spawn';
import { APP, ROOT } from './paths';

/** Starts a program on this terminal. `options.env` adds to this process's environment. */
export function launch(command: string, args: string[], options: SpawnOptions = {}): ChildProcess {
  return spawn(command, args, {
    cwd: ROOT,
    stdio: 'inherit',
    ...options,
    env: { ...process.env, ...options.env },
  });
}

/** Waits for a program. If it fails, it has said why, and this process ends with its status. */
export async function finished(child: ChildProcess): Promise<void> {
  const [code] = await once(child, 'close');
  if (code !== 0) process.exit(code ?? 1);
}

export function run(command: string, args: string[], options?: SpawnOptions): Promise<void> {
  return finished(launch(command, args, options));
}

/** Starts Expo's command line in the app, cut off from Expo's hosted services. */
export function expo(args: string[], options: SpawnOptions = {}): ChildProcess {
  return launch('expo', args, {
    ...options,
    cwd: APP,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...options.env },
  });
}

/** Keeps programs running together: when one ends or this process is told to, they all do. */
export function supervise(children: ChildProcess[]): void {
  const stopAll = () => children.forEach((child) => child.kill());
  process.on('SIGINT', stopAll).on('SIGTERM', stopAll).on('exit', stopAll);
  const ended = children.map(async (child) => {
    const [code] = await once(child, 'close');
    process.exitCode ??= code ?? 0;
    stopAll();
  });
  void Promise.all(ended).then(() => process.exit());
}
