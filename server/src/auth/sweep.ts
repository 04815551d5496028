import type { Services } from '../services';
import { lapsedBefore } from './sessions';

/** Ends lapsed sessions, with their push tokens, and forgets addresses that never signed in. */
export async function sweep({ store, hub }: Services): Promise<void> {
  const now = new Date().toISOString();
  const lapsed = lapsedBefore();
  const sessions = await store.write(async (db) => {
    await db
      .deleteFrom('signInCodes')
      .where('expiresAt', '<', now)
      // A streak of wrong tries has to outlive its code, or waiting would reset it.
      .where((eb) => eb.or([eb('wrongStreak', '=', 0), eb('expiresAt', '<', lapsed)]))
      .execute();
    return db.deleteFrom('sessions').where('lastUsedAt', '<', lapsed).returning('id').execute();
  });
  for (const { id } of sessions) hub.disconnectSession(id);
}
