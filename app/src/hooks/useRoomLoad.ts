import { createContext, useEffect, useState } from 'react';
import { sync } from '@/stores/sync';
import { useIsOffline } from './useRoom';

/** False while a room on screen may still be a stale copy from the cache. */
export const RoomSettledContext = createContext(false);

export interface RoomLoad {
  settled: boolean;
  failure: unknown;
  retry: () => void;
}

export function useRoomLoad(roomId: string): RoomLoad {
  const offline = useIsOffline();
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState<{ failure: unknown } | null>(null);

  useEffect(() => {
    sync.loadRoom(roomId).then(
      () => setResult({ failure: null }),
      (failure: unknown) => setResult({ failure }),
    );
  }, [roomId, offline, attempt]);

  return {
    settled: result !== null,
    failure: result?.failure,
    retry() {
      setResult(null);
      setAttempt(attempt + 1);
    },
  };
}
