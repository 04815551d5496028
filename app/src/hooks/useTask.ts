import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasCode } from '@/api/errors';
import { useSession } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { errorText, useErrorText } from './useErrorText';
import { useInView } from './useInView';

/** A spinner that shows for less than this is only a flicker. */
const SLOW_MS = 250;

interface RunOptions<Result> {
  /** Tells apart the controls that share a task. */
  name?: string;
  /** Skipped if the component is out of view: a late answer must not close what came next. */
  onDone?: (result: Result) => void;
}

export interface Task {
  /** Does nothing while earlier work runs, so that a double press acts once. */
  run: <Result>(work: () => Promise<Result>, options?: RunOptions<Result>) => void;
  busy: boolean;
  /** The name of the running work, once it is slow. */
  waitingFor: string | undefined;
  /** Why the last run failed, in the user's words. Out of view, a toast says it instead. */
  error: string | null;
  clearError: () => void;
}

export function useTask(): Task {
  const { t } = useTranslation();
  const running = useRef(false);
  const isInView = useInView();
  const [busy, setBusy] = useState(false);
  const [waitingFor, setWaitingFor] = useState<string>();
  const [failure, setFailure] = useState<unknown>(null);

  const fail = (error: unknown): void => {
    if (isInView()) return setFailure(error);
    // A session or a room that has gone says so itself.
    if (useSession.getState().user && !hasCode(error, 'not_found')) showToast(errorText(error, t));
  };

  const run: Task['run'] = (work, { name, onDone } = {}) => {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setFailure(null);
    const slow = setTimeout(setWaitingFor, SLOW_MS, name);
    work()
      .then((result) => isInView() && onDone?.(result))
      .catch(fail)
      .finally(() => {
        clearTimeout(slow);
        running.current = false;
        setBusy(false);
        setWaitingFor(undefined);
      });
  };

  const error = useErrorText(failure);
  return { run, busy, waitingFor, error, clearError: () => setFailure(null) };
}
