import { useRef, useState } from 'react';
import { useErrorText } from './useErrorText';

export interface Task {
  /** Does nothing while earlier work runs, so that a double press acts once. */
  run: (work: () => Promise<unknown>) => void;
  busy: boolean;
  /** Why the last run failed, in the user's words. */
  error: string | null;
  clearError: () => void;
}

export function useTask(): Task {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<unknown>(null);

  const run: Task['run'] = (work) => {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setFailure(null);
    work()
      .catch(setFailure)
      .finally(() => {
        running.current = false;
        setBusy(false);
      });
  };

  return { run, busy, error: useErrorText(failure), clearError: () => setFailure(null) };
}
