import { IncomingMessage, ServerResponse, type Server } from 'node:http';
import { Socket } from 'node:net';
import helmet from 'helmet';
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
}
