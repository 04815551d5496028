import { createContext, useEffect, useState } from 'react';
import { sync } from '@/stores/sync';
import { useIsForeground } from './useIsForeground';
import { useIsOffline } from './useIsOffline';

export interface RoomLoad {
  /** False until the first load ends, while the room may be a stale copy from the cache. */
  settled: boolean;
  /** Also false during the catch-up after each time away or offline. */
  caughtUp: boolean;
  failure: unknown;
  retry: () => void;
}

export const RoomSettledContext = createContext(false);
export const RoomCaughtUpContext = createContext(false);

export function useRoomLoad(roomId: string): RoomLoad {
  const offline = useIsOffline();
  const foreground = useIsForeground();
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState<{ failure: unknown } | null>(null);
  const [caughtUp, setCaughtUp] = useState(false);

  useEffect(() => {
    let current = true;
    const finish = (failure?: unknown): void => {
      setResult({ failure });
      if (current) setCaughtUp(foreground);
    };
    sync.loadRoom(roomId).then(() => finish(), finish);
    return () => {
      current = false;
      setCaughtUp(false);
    };
  }, [roomId, offline, foreground, attempt]);

  return {
    settled: result !== null,
    caughtUp,
    failure: result?.failure,
    retry() {
      setResult(null);
      setAttempt(attempt + 1);
    },
  };
}
