// Preloaded into a measured server, to tell its CPU time and memory on any system.
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

const probe = createServer((request, response) => {
  // Buffers that one collection finds dead still count until the next.
  if (request.url === '/after-gc') for (let n = 0; n < 2; n++) globalThis.gc!();
  const { user, system } = process.cpuUsage();
  const { rss, heapUsed, external } = process.memoryUsage();
  response.setHeader('content-type', 'application/json');
  response.end(
    JSON.stringify({ cpuMicros: user + system, rssBytes: rss, usedBytes: heapUsed + external }),
  );
});
await once(probe.listen(0, '127.0.0.1').unref(), 'listening');
console.log(`Probe: http://127.0.0.1:${(probe.address() as AddressInfo).port}`);
