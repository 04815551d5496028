import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

async function curl(args: string[]) {
  const { stdout } = await promisify(execFile)('curl', [
    ...['--silent', '--show-error', '--noproxy', '*', '--write-out', '%{http_code}'],
    ...args,
  ]);
  return { status: Number(stdout.slice(-3)), body: JSON.parse(stdout.slice(0, -3)) };
}

/** An agent that takes part through the real curl, as the docs show it. */
export function curlAgent(serverUrl: string, token: string) {
  const call = (path: string, ...args: string[]) =>
    curl([`${serverUrl}/agent/v1/${path}`, '-H', `Authorization: Bearer ${token}`, ...args]);
  return {
    room: () => call('room'),
    post: (body: string, rest = {}) => call('messages', '-d', JSON.stringify({ body, ...rest })),
    poll: (after?: string, wait = 0) =>
      call(`events?${new URLSearchParams({ wait: `${wait}`, ...(after && { after }) })}`),
  };
}
