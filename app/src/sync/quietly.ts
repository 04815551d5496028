/** For work whose failure needs no answer here, because it is retried or the app runs without it. */
export function quietly(work: Promise<unknown>): Promise<void> {
  return work.then(
    () => undefined,
    () => undefined,
  );
}
