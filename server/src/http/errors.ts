import { ERROR_STATUS, type ErrorBody, type ErrorCode } from '@meeting/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isOutage } from '../db/store';

/** A refusal that the caller is meant to read. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }

  get body(): ErrorBody {
    return { error: this.code, message: this.message };
  }
}

/** One answer for what doesn't exist and for what the caller may not see. */
export const notFound = (): ApiError =>
  new ApiError('not_found', 'There is nothing here, or you have no access to it.');

/** For a `catch`, where a room that was deleted meanwhile leaves nothing to do. */
export function ignoreNotFound(error: unknown): undefined {
  if (!(error instanceof ApiError && error.code === 'not_found')) throw error;
}

export const signedOut = (): ApiError =>
  new ApiError('unauthorized', 'The session token is missing, expired or revoked. Sign in again.');

export const agentRevoked = (): ApiError =>
  new ApiError(
    'unauthorized',
    'The agent token is missing, wrong or revoked. Send it as "Authorization: Bearer <token>"; if you did, stop and ask the host for a new one.',
  );

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isOutage(error)) {
    return new ApiError('unavailable', 'The database is unavailable. Try again shortly.', 2);
  }
  // Fastify's own refusals of a request carry a status, and a message that names the cause.
  const { statusCode = 500, message } = error as FastifyError;
  if (statusCode === 413) return new ApiError('too_large', 'The request body is over 256 KB.');
  if (statusCode === 404 || statusCode === 414) return notFound();
  if (statusCode < 500) return new ApiError('invalid_request', message);
  return new ApiError('internal', 'The server failed, and has logged why. Try again.');
}

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { code, body, retryAfterSeconds } = toApiError(error);
  if (ERROR_STATUS[code] >= 500 && !(error instanceof ApiError)) {
    const route = `${request.method} ${request.routeOptions.url}`;
    request.log.error({ err: error, route }, 'A request failed');
  }
  if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds);
  if (code === 'unauthorized') reply.header('www-authenticate', 'Bearer');
  reply.code(ERROR_STATUS[code]).type('application/json').send(JSON.stringify(body));
}
