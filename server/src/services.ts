import type { SignIn } from './auth/sign-in';
import type { Store } from './db/store';
import type { Limits } from './limits/limits';
import type { Log } from './log';
import type { Hub } from './realtime/hub';
import type { Presence } from './realtime/presence';
import type { Settings } from './settings';

/** The parts of one running server that its routes work with. */
export interface Services {
  settings: Settings;
  /** The base of every link handed out. It never comes from a request. */
  publicUrl(): string;
  store: Store;
  limits: Limits;
  hub: Hub;
  presence: Presence;
  signIn: SignIn;
  log: Log;
  /** Aborts when the server starts to shut down. */
  closing: AbortSignal;
}
