import { afterAll, beforeAll, onTestFinished, vi } from 'vitest';
import { startTestServer, type TestServer, type TestServerOptions } from './server';

/** One server for a file or a `describe`. It is there once the tests begin. */
export function useTestServer(options?: TestServerOptions): TestServer {
  let server: TestServer;
  beforeAll(async () => void (server = await startTestServer(options)), 60_000);
  afterAll(() => server?.close(), 60_000);
  return new Proxy({} as TestServer, { get: (_, name) => server[name as keyof TestServer] });
}

/** A server for the current test alone. */
export async function ownTestServer(options?: TestServerOptions): Promise<TestServer> {
  const server = await startTestServer(options);
  onTestFinished(() => server.close(), 60_000);
  return server;
}

/** Moves the clock on for the rest of the current test. Timers keep real time. */
export function travel(ms: number): void {
  const now = Date.now() + ms;
  vi.useFakeTimers({ toFake: ['Date'], now });
  onTestFinished(() => void vi.useRealTimers());
}
