import type { SelectQueryBuilder } from 'kysely';
import type { Db, ParticipantRow, Tables } from '../db/schema';
import { readRoom, type PersonAccess } from '../rooms/access';
import type { Services } from '../services';
import { requireMessage } from './queries';

/** Counting stops here, so a long room costs no more than a short one. The app shows "99+". */
const MOST_COUNTED = 100;

type MyRooms = SelectQueryBuilder<
  Tables & { me: ParticipantRow },
  'me',
  { unreadCount: string | number | bigint | null }
>;

/** A user's active participant rows as `me`, each with its count of unread messages. */
export function selectMyRooms(db: Db, userId: string): MyRooms {
  const blocks = db.selectFrom('blocks').where('blockerUserId', '=', userId);
  const blockedPeople = blocks
    .innerJoin('participants as them', 'them.userId', 'blockedUserId')
    .select('them.id');
  return db
    .selectFrom('participants as me')
    .where('me.userId', '=', userId)
    .where('me.state', '=', 'active')
    .select((eb) =>
      eb
        .selectFrom(
          eb
            .selectFrom('messages')
            .select('messages.seq')
            .whereRef('messages.roomId', '=', 'me.roomId')
            .whereRef('messages.seq', '>', 'me.readSeq')
            .whereRef('participantId', '!=', 'me.id')
            .where('messages.kind', '=', 'text')
            .where('hidden', '=', 0)
            .where('participantId', 'not in', blocks.select('blockedParticipantId'))
            .where('participantId', 'not in', blockedPeople)
            .orderBy('messages.seq')
            .limit(MOST_COUNTED)
            .as('unread'),
        )
        .select(({ fn }) => fn.countAll().as('count'))
        .as('unreadCount'),
    );
}

/** The position is the person's own, so it takes neither the room's lock nor a version. */
export async function markRead(
  services: Services,
  access: PersonAccess,
  messageId: string,
): Promise<void> {
  const { roomId, userId } = access;
  const { id, readSeq } = await readRoom(services, access, async ({ db, me }) => ({
    id: me.id,
    readSeq: (await requireMessage(db, roomId, messageId)).seq,
  }));
  const moved = await services.store.write(async (db) => {
    const { numUpdatedRows } = await db
      .updateTable('participants')
      .set({ readSeq })
      .where('id', '=', id)
      .where('readSeq', '<', readSeq)
      .executeTakeFirst();
    if (numUpdatedRows === 0n) return undefined;
    return selectMyRooms(db, userId).where('me.id', '=', id).executeTakeFirst();
  });
  if (!moved) return;
  const unreadCount = Number(moved.unreadCount);
  services.hub.tellUser(userId, { change: 'read', roomId, readSeq, unreadCount });
}
