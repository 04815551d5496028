import type { SystemNote } from '@meeting/core';
import { describeNote } from '../messages/system-text';
import { dismiss } from '../participants/dismiss';
import { findParticipantOf } from '../participants/queries';
import type { RoomChange } from '../rooms/room-change';

const DELETED_USER = 'Deleted user';
/** The latest erasures are sent as events. Devices fetch older ones by catching up. */
const ANNOUNCED_ERASURES = 50;

/** Empties the author's messages, but for those that the room marked as outcomes. */
async function eraseMessages(change: RoomChange, authorId: string): Promise<void> {
  const { db, room } = change;
  const marked = db.selectFrom('outcomes').select('messageId').where('roomId', '=', room.id);
  const erasable = db
    .selectFrom('messages')
    .select('id')
    .where('roomId', '=', room.id)
    .where('participantId', '=', authorId)
    .where('kind', '=', 'text')
    .where('id', 'not in', marked);

  // A report's note or a cleared outcome's summary may quote the message.
  for (const table of ['reports', 'clearedOutcomes'] as const) {
    await db.deleteFrom(table).where('messageId', 'in', erasable).execute();
  }
  const latest = await erasable
    .select('seq')
    .orderBy('seq', 'desc')
    .limit(ANNOUNCED_ERASURES)
    .execute();
  const oldestAnnounced = latest[ANNOUNCED_ERASURES - 1];
  if (oldestAnnounced) {
    change.skipVersions(1);
    await db
      .updateTable('messages')
      .set({ body: '', version: room.version })
      .where('id', 'in', erasable.where('seq', '<', oldestAnnounced.seq))
      .execute();
  }
  for (const { id } of latest) await change.updateMessage(id, 'message:changed', { body: '' });
}

/** The English wording of "joined", "left" and "was removed" holds the name. */
async function rewordSystemMessages(change: RoomChange, participantId: string): Promise<void> {
  const naming = await change.db
    .selectFrom('messages')
    .select(['id', 'system'])
    .where('roomId', '=', change.room.id)
    .where('system', 'like', `%"participantId":"${participantId}"%`)
    .$narrowType<{ system: string }>()
    .execute();
  for (const { id, system } of naming) {
    const body = describeNote(JSON.parse(system) as SystemNote, DELETED_USER);
    await change.updateMessage(id, 'message:changed', { body });
  }
}

/** Takes a person out of a room, whether or not they are still in it, with their name and words. */
export async function eraseParticipant(change: RoomChange, userId: string): Promise<void> {
  const { db, room } = change;
  const participant = await findParticipantOf(db, room.id, userId);
  if (!participant) return;
  const { id, state } = participant;

  if (state === 'active') {
    await dismiss(change, id, 'left');
    await change.addSystemMessage(id, { type: 'left', participantId: id }, DELETED_USER);
  }
  await change.updateParticipant(id, { name: DELETED_USER, userId: null });
  await rewordSystemMessages(change, id);
  await eraseMessages(change, id);
  await db
    .updateTable('reports')
    .set({ note: null })
    .where('roomId', '=', room.id)
    .where('reporterId', '=', id)
    .execute();
}
