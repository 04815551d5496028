// One address for development: the server's paths go to the server, the rest to Metro.
import { createServer, type IncomingMessage, ServerResponse } from 'node:http';
import getPort from 'get-port';
import { createProxyServer } from 'http-proxy-3';
import { SERVER_PATH } from '../server/src/http/web';
import { expo, launch, supervise } from './lib/run';

const { HOST = '127.0.0.1', PORT = '3000', PUBLIC_URL = `http://localhost:${PORT}` } = process.env;
const [serverPort, metroPort] = [await getPort(), await getPort()];

function route({ url = '' }: IncomingMessage) {
  const target = SERVER_PATH.test(url) ? `127.0.0.1:${serverPort}` : `localhost:${metroPort}`;
  return { target: `http://${target}` };
}

const proxy = createProxyServer().on('error', (_error, _request, response) => {
  if (!(response instanceof ServerResponse) || response.headersSent) return response.destroy();
  response.writeHead(503, { refresh: '1' }).end('Starting…');
});

createServer((request, response) => proxy.web(request, response, route(request)))
  .on('upgrade', (request, socket, head) => proxy.ws(request, socket, head, route(request)))
  .on('error', (error) => {
    console.error(`Can't listen on ${HOST}:${PORT} (${error.message}). Set PORT to a free port.`);
    process.exit(1);
  })
  .listen(Number(PORT), HOST, () =>
    supervise([
      launch('tsx', ['watch', '--clear-screen=false', 'server/src/cli.ts'], {
        env: { HOST: '127.0.0.1', PORT: `${serverPort}`, PUBLIC_URL },
      }),
      expo(['start', '--localhost', '--port', `${metroPort}`], {
        // Metro stops watching files where CI is set.
        env: { CI: 'false' },
        stdio: ['ignore', 'inherit', 'inherit'],
      }),
    ]),
  );
