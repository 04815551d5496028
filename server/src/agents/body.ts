import type { FastifyInstance, FastifyRequest } from 'fastify';
import { isUtf8 } from 'node:buffer';
import { ApiError } from '../http/errors';

function parseObject(text: string): object | null {
  try {
    const value: unknown = JSON.parse(text);
    return typeof value === 'object' && !Array.isArray(value) ? value : null;
  } catch {
    return null;
  }
}

async function readBody(request: FastifyRequest, bytes: Buffer): Promise<object> {
  if (!isUtf8(bytes)) throw new ApiError('invalid_request', 'Encode the request body as UTF-8.');
  const text = new TextDecoder().decode(bytes);
  const isPlainText = /^text\/plain\b/i.test(request.headers['content-type'] ?? '');
  const body = parseObject(text) ?? (isPlainText && { body: text });
  if (body) return body;
  throw new ApiError(
    'invalid_request',
    'The request body is not a JSON object. Send {"body":"your message"}, or the bare message with Content-Type: text/plain.',
  );
}

/** Reads JSON whatever its declared type, since `curl -d` declares a form. */
export function acceptAnyBody(app: FastifyInstance): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, readBody);
}
