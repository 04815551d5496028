/** Why the server can't start, in one line that the operator can act on. */
export class StartupError extends Error {}

/** Node gives an empty message when every address of a host refuses. */
export function describeCause(error: unknown): string {
  if (error instanceof AggregateError) return describeCause(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}
