import type { Db, OutcomeRow } from '../db/schema';
import type { Services } from '../services';

/** Long enough for any Undo. After it, a summary that was cleared is gone for good. */
const KEPT_MS = 10 * 60_000;

const keptSince = (): string => new Date(Date.now() - KEPT_MS).toISOString();

/** Clears a message's outcome and keeps it aside. False if there was none. */
export async function clearForUndo(db: Db, messageId: string, clearedAt: string): Promise<boolean> {
  const outcome = await db
    .deleteFrom('outcomes')
    .where('messageId', '=', messageId)
    .returningAll()
    .executeTakeFirst();
  if (!outcome) return false;
  const row = { ...outcome, clearedAt };
  await db
    .insertInto('clearedOutcomes')
    .values(row)
    .onConflict((conflict) => conflict.column('messageId').doUpdateSet(row))
    .execute();
  return true;
}

export async function takeCleared(db: Db, messageId: string): Promise<OutcomeRow | undefined> {
  const row = await db
    .deleteFrom('clearedOutcomes')
    .where('messageId', '=', messageId)
    .where('clearedAt', '>=', keptSince())
    .returningAll()
    .executeTakeFirst();
  if (!row) return undefined;
  const { clearedAt, ...outcome } = row;
  return outcome;
}

export async function forgetCleared({ store }: Services): Promise<void> {
  await store.write((db) =>
    db.deleteFrom('clearedOutcomes').where('clearedAt', '<', keptSince()).execute(),
  );
}
