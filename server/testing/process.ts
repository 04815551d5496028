import { randomUUID } from 'node:crypto';
import type { User } from '@meeting/core';
import getPort from 'get-port';
import { call, caller, must } from './client';
import { Daemon } from './daemon';
import { scratchFolder } from './databases';

/** Node's arguments that run the command from source, in the project's root. */
export const SOURCE_COMMAND = ['--import', 'tsx', 'server/src/cli.ts'];

interface ServerProcessOptions {
  args?: string[];
  cwd?: string;
  /** Settings. None is inherited, so a test never touches its runner's own database or mail. */
  env?: Record<string, string>;
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** The real command as a child process, with real sign-in, on a free port and a scratch folder. */
export async function startServerProcess(options: ServerProcessOptions = {}) {
  const { args = SOURCE_COMMAND, cwd } = options;
  const folder = scratchFolder();
  const PORT = `${await getPort({ host: '127.0.0.1' })}`;
  const url = `http://127.0.0.1:${PORT}`;
  const env = { PORT, PUBLIC_URL: url, RATE_LIMIT_FACTOR: '1000', ...folder.env, ...options.env };
  const daemon = new Daemon(process.execPath, args, { cwd, env, ready: /is running at/ });
  await daemon.start();

  const server = {
    url,
    env: env as Record<string, string>,
    pid: () => daemon.pid,
    output: () => daemon.output,
    closeOutput: () => daemon.closeOutput(),
    start: () => daemon.start(),
    stop: (signal?: NodeJS.Signals) => daemon.stop(signal),
    restart: (signal?: NodeJS.Signals) => daemon.restart(signal),
    call: (method: string, path: string, request?: Parameters<typeof call>[3]) =>
      call({ url }, method, path, request),

    /** The code and magic link that `ask` makes the server print for an address. */
    async signInMail(email: string, ask: () => Promise<unknown>) {
      const from = daemon.output.length;
      await ask();
      const heading = `Sign-in code for ${email}: `;
      const [, code, link] = await daemon.waitFor(
        (text) => text.split(heading)[1]?.match(/^(\d{6})\n.*?(http\S+)\n/),
        from,
      );
      return { code, link };
    },

    async signIn(displayName: string, email = `${randomUUID()}@example.test`) {
      const { code } = await server.signInMail(email, async () =>
        must(await server.call('POST', '/auth/code', { body: { email } }), 202),
      );
      const answer = await server.call('POST', '/auth/verify', { body: { email, code } });
      const token: string = must(answer, 200).token;
      const person = caller({ url }, token);
      const user: User = must(await person.call('PATCH', '/api/me', { displayName }), 200).user;
      return { ...person, token, user, email };
    },

    async dispose() {
      await daemon.stop();
      await folder.drop();
    },
  };
  return server;
}
