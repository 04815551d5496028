import type { ErrorCode } from '@meeting/core';

/** A request that was refused, or that got no answer (`offline`). */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode | 'offline';
  readonly retryAfterMs?: number;

  constructor(code: ErrorCode | 'offline', message: string = code, retryAfterMs?: number) {
    super(message);
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}

export function hasCode(error: unknown, code: ApiError['code']): boolean {
  return error instanceof ApiError && error.code === code;
}
