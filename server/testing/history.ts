import { randomUUID } from 'node:crypto';
import type { Message } from '@meeting/core';
import type { Db } from '../src/db/schema';

const ROWS_PER_INSERT = 500;

/** Appends copies of a message straight to the database, which is far quicker than posting. */
export async function copyMessage(db: Db, { id, roomId }: Message, count: number) {
  const original = await db
    .selectFrom('messages')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const room = await db
    .updateTable('rooms')
    .set((eb) => ({ version: eb('version', '+', count) }))
    .where('id', '=', roomId)
    .returning('version')
    .executeTakeFirstOrThrow();
  const copies = Array.from({ length: count }, (_, n) => {
    const seq = room.version - count + n + 1;
    return { ...original, id: randomUUID(), seq, version: seq };
  });
  for (let n = 0; n < count; n += ROWS_PER_INSERT) {
    await db
      .insertInto('messages')
      .values(copies.slice(n, n + ROWS_PER_INSERT))
      .execute();
  }
  return copies.map((copy) => copy.id);
}
