import { readFile } from 'node:fs/promises';
import { transform } from 'esbuild';
import { call, must } from './client';
import { startServerProcess } from './process';

export type ProbedServer = Awaited<ReturnType<typeof startProbedServer>>;

/** A built program as a child process, which can be asked what it uses. */
export async function startProbedServer(program: string, env?: Record<string, string>) {
  // Compiled here, so that no TypeScript loader weighs on the measured process.
  const source = await readFile(new URL('probe.ts', import.meta.url));
  const { code } = await transform(source, { loader: 'ts' });
  const probe = `data:text/javascript,${encodeURIComponent(code)}`;
  const server = await startServerProcess({
    args: ['--expose-gc', '--import', probe, program],
    env,
  });

  async function ask(
    path: string,
  ): Promise<Record<'cpuMicros' | 'rssBytes' | 'usedBytes', number>> {
    const url = [...server.output().matchAll(/Probe: (\S+)/g)].at(-1)![1]!;
    return must(await call({ url }, 'GET', path), 200);
  }
  return {
    ...server,
    usage: () => ask('/'),
    /** What it holds on to. Unlike its resident size, this doesn't depend on when garbage goes. */
    liveBytes: async () => (await ask('/after-gc')).usedBytes,
  };
}
