import type { Store } from '../db/store';
import type { Log } from '../log';
import { SESSION_LAPSES_AFTER_MS } from './sessions';

const EVERY_MS = 3_600_000;

/** Deletes lapsed sessions, with their push tokens, and addresses that never signed in. */
export function sweepExpired(store: Store, log: Log): () => void {
  const sweep = (): void => {
    const now = new Date().toISOString();
    const lapsed = new Date(Date.now() - SESSION_LAPSES_AFTER_MS).toISOString();
    store
      .write(async (db) => {
        await db.deleteFrom('sessions').where('lastUsedAt', '<', lapsed).execute();
        await db
          .deleteFrom('signInCodes')
          .where('expiresAt', '<', now)
          // A streak of wrong tries has to outlive its code, or waiting would reset it.
          .where((eb) => eb.or([eb('wrongStreak', '=', 0), eb('expiresAt', '<', lapsed)]))
          .execute();
      })
      .catch((err) => log.warn({ err }, 'Could not delete expired sessions'));
  };
  const timer = setInterval(sweep, EVERY_MS).unref();
  return () => clearInterval(timer);
}
