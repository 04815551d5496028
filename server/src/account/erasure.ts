import { DELETED_USER, type SystemNote } from '@meeting/core';
import type { ParticipantRow } from '../db/schema';
import { ROWS_PER_WRITE } from '../db/store';
import { ignoreNotFound } from '../http/errors';
import { describeNote } from '../messages/system-text';
import { dismiss } from '../participants/dismiss';
import { findParticipantOf } from '../participants/queries';
import type { PersonAccess } from '../rooms/access';
import { changeAnyRoom } from '../rooms/change';
import type { RoomChange } from '../rooms/room-change';
import type { Services } from '../services';

/** Up to this many erasures are sent as events. Devices fetch more by catching up. */
const MOST_ANNOUNCED = 50;

/** One write's share of a room's history. */
interface Step {
  change: RoomChange;
  participantId: string;
  /** It covers the messages whose `seq` follows this one. */
  after: number;
  isLast: boolean;
}

const messagesOf = ({ change: { db, room }, after }: Step) =>
  db
    .selectFrom('messages')
    .where('messages.roomId', '=', room.id)
    .where('seq', '>', after)
    .where('seq', '<=', after + ROWS_PER_WRITE);

/** Empties the author's messages, but for those that the room marked as outcomes. */
async function eraseMessages(step: Step): Promise<void> {
  const { change } = step;
  const { db, room } = change;
  const erasable = await messagesOf(step)
    .leftJoin('outcomes', 'outcomes.messageId', 'messages.id')
    .select('id')
    .where('participantId', '=', step.participantId)
    .where('kind', '=', 'text')
    .where('outcomes.messageId', 'is', null)
    .execute();
  const ids = erasable.map(({ id }) => id);
  if (ids.length === 0) return;

  // A report's note or a cleared outcome's summary may quote the message.
  for (const table of ['reports', 'clearedOutcomes'] as const) {
    await db.deleteFrom(table).where('messageId', 'in', ids).execute();
  }
  if (step.isLast && ids.length <= MOST_ANNOUNCED) {
    for (const id of ids) await change.updateMessage(id, 'message:changed', { body: '' });
    return;
  }
  change.skipVersion();
  await db
    .updateTable('messages')
    .set({ body: '', version: room.version })
    .where('id', 'in', ids)
    .execute();
}

/** The English wording of "joined", "left" and "was removed" holds the name. */
async function rewordSystemMessages(step: Step): Promise<void> {
  const naming = await messagesOf(step)
    .select(['id', 'system'])
    .where('system', 'like', `%"participantId":"${step.participantId}"%`)
    .$narrowType<{ system: string }>()
    .execute();
  for (const { id, system } of naming) {
    const body = describeNote(JSON.parse(system) as SystemNote, DELETED_USER);
    await step.change.updateMessage(id, 'message:changed', { body });
  }
}

async function unseat(change: RoomChange, { id, state }: ParticipantRow): Promise<void> {
  if (state === 'active') {
    await dismiss(change, id, 'left');
    await change.addSystemMessage(id, { type: 'left', participantId: id }, DELETED_USER);
  }
  await change.updateParticipant(id, { name: DELETED_USER, userId: null });
  await change.db
    .updateTable('reports')
    .set({ note: null })
    .where('roomId', '=', change.room.id)
    .where('reporterId', '=', id)
    .execute();
}

/** Answers whether another step must follow. */
async function eraseAfter(change: RoomChange, userId: string, after: number): Promise<boolean> {
  const { db, room } = change;
  const participant = await findParticipantOf(db, room.id, userId);
  if (!participant) return false;
  const isLast = after + ROWS_PER_WRITE >= room.version;
  const step = { change, participantId: participant.id, after, isLast };
  await eraseMessages(step);
  await rewordSystemMessages(step);
  // Its events come last, so they show devices the gap that the erasures left.
  if (isLast) await unseat(change, participant);
  return !isLast;
}

/** Takes a person out of a room, whether or not they are still in it, with their name and words. */
export async function eraseParticipant(
  services: Services,
  { roomId, userId }: PersonAccess,
): Promise<void> {
  for (let after = 0; ; after += ROWS_PER_WRITE) {
    const hasMore = await changeAnyRoom(
      services,
      async () => roomId,
      (change) => eraseAfter(change, userId, after),
    ).catch(ignoreNotFound);
    if (!hasMore) return;
  }
}
