import { vi } from 'vitest';
import type { Services } from '../../services';

/** Starts a poll, and returns once the server has read the room for it. */
export async function waitingPoll(
  server: { url: string; services: Services },
  agent: { token: string },
  after: string,
) {
  const listening = vi.spyOn(server.services.presence, 'mark');
  const caller = new AbortController();
  const answer = fetch(`${server.url}/agent/v1/events?after=${after}`, {
    headers: { authorization: `Bearer ${agent.token}` },
    signal: caller.signal,
  }).then(async (response) => ({ status: response.status, body: await response.json() }));
  await vi.waitUntil(() => listening.mock.calls.length > 0, { timeout: 5000, interval: 2 });
  listening.mockRestore();
  const hangUp = () => {
    answer.catch(() => {});
    caller.abort();
  };
  return { answer, hangUp };
}
