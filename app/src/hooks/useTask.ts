import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { errorText, useErrorText } from './useErrorText';

/** A spinner that shows for less than this is only a flicker. */
const SLOW_MS = 250;

interface RunOptions<Result> {
  /** Tells apart the controls that share a task. */
  name?: string;
  /** Skipped once the component has gone: a late answer must not close or leave what came next. */
  onDone?: (result: Result) => void;
}

export interface Task {
  /** Does nothing while earlier work runs, so that a double press acts once. */
  run: <Result>(work: () => Promise<Result>, options?: RunOptions<Result>) => void;
  busy: boolean;
  /** The name of the running work, once it is slow. */
  waitingFor: string | undefined;
  /** Why the last run failed, in the user's words. If the component has gone, a toast says it. */
  error: string | null;
  clearError: () => void;
}

export function useTask(): Task {
  const { t } = useTranslation();
  const running = useRef(false);
  const shown = useRef(false);
  const [busy, setBusy] = useState(false);
  const [waitingFor, setWaitingFor] = useState<string>();
  const [failure, setFailure] = useState<unknown>(null);

  useEffect(() => {
    shown.current = true;
    return () => {
      shown.current = false;
    };
  }, []);

  const fail = (error: unknown): void => {
    if (shown.current) setFailure(error);
    else if (useSession.getState().user) showToast(errorText(error, t));
  };

  const run: Task['run'] = (work, { name, onDone } = {}) => {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setFailure(null);
    const slow = setTimeout(setWaitingFor, SLOW_MS, name);
    work()
      .then((result) => shown.current && onDone?.(result))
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
