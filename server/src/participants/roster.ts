import { LRUCache } from 'lru-cache';
import { prepared } from '../db/prepared';
import type { Db, ParticipantRow, RoomRow } from '../db/schema';

/** An active participant, with what access checks and delivery need. */
export type Member = Readonly<
  Pick<ParticipantRow, 'id' | 'userId' | 'kind' | 'name' | 'role' | 'invited'>
>;

const selectActive = prepared((db, { id }: RoomRow) =>
  db
    .selectFrom('participants')
    .select(['id', 'userId', 'kind', 'name', 'role', 'invited'])
    .where('roomId', '=', id)
    .where('state', '=', 'active')
    .orderBy('seq'),
);

// Each change of a participant gives the room a new random tag, so an entry is never stale: not
// after another server's change, nor after a rollback.
const byTag = new LRUCache<string, Member[]>({
  maxSize: 20_000,
  sizeCalculation: (members) => members.length + 1,
});

/** `room` must have been read in the same transaction. */
export async function activeIn(db: Db, room: RoomRow): Promise<readonly Member[]> {
  let members = byTag.get(room.rosterTag);
  if (!members) byTag.set(room.rosterTag, (members = await selectActive(db, room)));
  return members;
}

export function userIdsOf(members: readonly Member[]): string[] {
  return members.map(({ userId }) => userId).filter((userId) => userId !== null);
}
