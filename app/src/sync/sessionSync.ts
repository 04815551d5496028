import type { StoreApi } from 'zustand/vanilla';
import type { Access } from '@/api/http';
import type { RealtimeSocket } from '@/api/socket';
import type { SyncActions } from './actions';
import { bindActions } from './bindActions';
import { Engine, type EngineOptions } from './engine';
import type { ArrivalListener } from './roomsList';
import type { Session } from './session';
import { INITIAL_STATE, type SyncState } from './state';

interface SessionSync {
  actions: SyncActions;
  start(): () => void;
  onMessageArrived(listener: ArrivalListener): () => void;
}

type Surroundings = Pick<EngineOptions, 'device' | 'clock' | 'randomId'> & {
  openSocket(access: Access): RealtimeSocket;
};

/** Runs one engine per session, and shows its state in `store`. */
export function createSessionSync(
  session: Session,
  store: StoreApi<SyncState>,
  surroundings: Surroundings,
): SessionSync {
  const listeners = new Set<ArrivalListener>();
  let engine: Engine | undefined;
  let holders = 0;

  function launch(): Engine {
    // Fixed here, so that one user's queue can never go out under another's token.
    const { serverUrl, token, user } = session.store.getState();
    if (!user || !token) throw new Error('Sync needs someone to be signed in.');
    const launched = new Engine({
      ...surroundings,
      userId: user.id,
      api: session.apiFor(() => ({ serverUrl, token })),
      openSocket: () => surroundings.openSocket({ serverUrl, token }),
      onArrival: (message, room) => listeners.forEach((listener) => listener(message, room)),
      onProfileChanged: () => void session.refreshUser(),
      onUnauthorized: () => void session.lapse(token),
    });
    launched.context.store.subscribe((state) => store.setState(state, true));
    void session.refreshUser();
    return launched;
  }

  /** Launches on first use, since a screen's effects run before those of the root above it. */
  function current(): Engine {
    const canRelaunch = engine?.context.closed && session.store.getState().token !== null;
    if (!engine || canRelaunch) engine = launch();
    return engine;
  }

  function stop(): void {
    engine?.stop();
    store.setState(INITIAL_STATE, true);
  }

  session.store.subscribe(({ token }, before) => {
    if (token === before.token) return;
    stop();
    if (token !== null && holders > 0) current();
  });

  return {
    actions: bindActions(current),
    start() {
      current();
      holders += 1;
      return () => {
        holders -= 1;
        // An effect that runs again starts anew at once, and should find the same engine.
        void Promise.resolve().then(() => holders === 0 && stop());
      };
    },
    onMessageArrived(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
