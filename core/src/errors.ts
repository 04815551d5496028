/** Every error code of the API, with its HTTP status. */
export const ERROR_STATUS = {
  invalid_request: 400,
  invalid_cursor: 400,
  code_invalid: 400,
  code_expired: 400,
  code_locked: 400,
  title_mismatch: 400,
  unauthorized: 401,
  host_only: 403,
  not_found: 404,
  room_not_live: 409,
  invalid_transition: 409,
  id_conflict: 409,
  name_taken: 409,
  limit_reached: 409,
  invite_invalid: 410,
  too_large: 413,
  rate_limited: 429,
  awaiting_human: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export interface ErrorBody {
  error: ErrorCode;
  /** A sentence that names the cause and the cure. */
  message: string;
}
