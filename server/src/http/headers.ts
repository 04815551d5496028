import { IncomingMessage, STATUS_CODES, ServerResponse, type Server } from 'node:http';
import { Socket } from 'node:net';
import type { Duplex } from 'node:stream';
import helmet from 'helmet';
import type { ErrorBody } from '@meeting/core';
import type { Io } from '../realtime/io';

/** Helmet's answer is the same every time, so it is asked once. */
function securityHeaders(https: boolean): Map<string, string> {
  const sample = new ServerResponse(new IncomingMessage(new Socket()));
  helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web writes its styles inline.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    xFrameOptions: { action: 'deny' },
    // Browsers ignore these over plain HTTP, as on a LAN, and complain of them.
    strictTransportSecurity: https && { includeSubDomains: false },
    crossOriginOpenerPolicy: https,
    originAgentCluster: false,
    // For browsers and plug-ins that are gone.
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  })(sample.req, sample, () => {});
  sample.setHeader('x-robots-tag', 'noindex, nofollow');
  sample.setHeader('cache-control', 'no-store');
  return new Map(sample.getHeaderNames().map((name) => [name, String(sample.getHeader(name))]));
}

const UNREADABLE_STATUS: Record<string, number> = {
  ERR_HTTP_REQUEST_TIMEOUT: 408,
  HPE_HEADER_OVERFLOW: 431,
};

/** Answers on the bare socket, where there is no response object to hold the headers. */
function refuse(socket: Duplex, status: number, cause: string, headers: Map<string, string>): void {
  if (!socket.writable) return;
  const problem: ErrorBody = {
    error: 'invalid_request',
    message: `The request was refused: ${cause}.`,
  };
  const body = JSON.stringify(problem);
  const own = {
    'content-type': 'application/json',
    'content-length': Buffer.byteLength(body),
    connection: 'close',
  };
  const lines = [...headers, ...Object.entries(own)].map(([name, value]) => `${name}: ${value}`);
  socket.end([`HTTP/1.1 ${status} ${STATUS_CODES[status]}`, ...lines, '', body].join('\r\n'));
}

/**
 * Sets the headers beneath Fastify and Socket.IO, so that no answer of either can miss them.
 * Call it once Socket.IO is attached, as that replaces the server's listeners.
 */
export function sendSecurityHeaders(http: Server, io: Io, publicUrl: string): void {
  const headers = securityHeaders(publicUrl.startsWith('https:'));
  http.prependListener('request', (_request, response) => response.setHeaders(headers));
  io.engine.on('headers', (own: Record<string, string>, request: IncomingMessage) => {
    if (request.headers.upgrade) Object.assign(own, Object.fromEntries(headers));
  });
  http.prependListener('clientError', ({ code = '', message }: NodeJS.ErrnoException, socket) =>
    refuse(socket, UNREADABLE_STATUS[code] ?? 400, message, headers),
  );
  io.engine.on(
    'connection_error',
    ({ req, message }: { req: IncomingMessage; message: string }) => {
      if (req.headers.upgrade) refuse(req.socket, 400, message, headers);
    },
  );
}
