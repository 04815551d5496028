import type { Message, OutcomeInput } from '@meeting/core';
import { flag, type Db, type OutcomeRow } from '../db/schema';
import { ApiError } from '../http/errors';
import { requireMessage, toMessage, type StoredMessage } from '../messages/queries';
import type { Member } from '../participants/roster';
import { whileLive, type Access } from '../rooms/access';
import { requireSpace } from '../rooms/capacity';
import { changeRoom } from '../rooms/change';
import type { RoomChange } from '../rooms/room-change';
import type { Services } from '../services';
import { clearForUndo, takeCleared } from './cleared';

export interface Target {
  access: Access;
  messageId: string;
}

const refuse = (message: string): ApiError => new ApiError('invalid_request', message);

/** `write` answers whether it changed anything; a repeat makes no event. */
function changeOutcome(
  services: Services,
  { access, messageId }: Target,
  write: (change: RoomChange, message: StoredMessage, me: Member) => Promise<boolean>,
): Promise<Message> {
  return changeRoom(services, whileLive(access), async (change, me) => {
    const message = await requireMessage(change.db, change.room.id, messageId);
    if (message.kind === 'system') throw refuse("A system message can't be marked.");
    if (message.hidden)
      throw refuse("A hidden message can't be marked until the host restores it.");
    const changed = await write(change, message, me);
    return changed ? change.updateMessage(messageId, 'outcome:changed') : toMessage(message);
  });
}

async function requireSpaceForOutcome({ db, room }: RoomChange): Promise<void> {
  const { count } = await db
    .selectFrom('outcomes')
    .select((eb) => eb.fn.countAll().as('count'))
    .where('roomId', '=', room.id)
    .executeTakeFirstOrThrow();
  requireSpace('outcomes', Number(count));
}

async function put(db: Db, row: OutcomeRow): Promise<void> {
  await db
    .insertInto('outcomes')
    .values(row)
    .onConflict((conflict) => conflict.column('messageId').doUpdateSet(row))
    .execute();
}

export function mark(services: Services, target: Target, input: OutcomeInput): Promise<Message> {
  return changeOutcome(services, target, async (change, message, me) => {
    const { db, room, now } = change;
    if (message.outcomeType === null) await requireSpaceForOutcome(change);
    const isAction = input.type === 'action';
    // A decision drops an action's owner, date and tick. Any other mark ends an earlier Undo.
    if (message.outcomeType === 'action' && !isAction) await clearForUndo(db, message.id, now);
    else await takeCleared(db, message.id);
    await put(db, {
      messageId: message.id,
      roomId: room.id,
      type: input.type,
      assigneeParticipantId: isAction ? assigneeOf(change, message, input) : null,
      dueDate: isAction ? (input.dueDate ?? null) : null,
      summary: input.summary ?? null,
      done: flag(isAction && message.done === 1),
      markedBy: me.id,
      markedAt: now,
    });
    return true;
  });
}

/** An action whose owner has gone may keep them while its date or summary is edited. */
function assigneeOf({ active }: RoomChange, message: StoredMessage, input: OutcomeInput): string {
  const id = input.assigneeParticipantId;
  if (!id) throw refuse('assigneeParticipantId: an action item needs an assignee.');
  if (id === message.assigneeParticipantId || active.some((member) => member.id === id)) return id;
  throw refuse('assigneeParticipantId: must be an active participant of this room.');
}

export function tick(services: Services, target: Target, done: boolean): Promise<Message> {
  return changeOutcome(services, target, async ({ db }, message) => {
    if (message.outcomeType !== 'action') throw refuse('Only an action item can be ticked.');
    await db
      .updateTable('outcomes')
      .set({ done: flag(done) })
      .where('messageId', '=', message.id)
      .execute();
    return message.done !== flag(done);
  });
}

export function clear(services: Services, target: Target): Promise<Message> {
  return changeOutcome(services, target, ({ db, now }, { id }) => clearForUndo(db, id, now));
}

/** Undoes `clear`, or an action's change to a decision, exactly. A later mark stays as it is. */
export function restore(services: Services, target: Target): Promise<Message> {
  return changeOutcome(services, target, async (change, message) => {
    const isMarked = message.outcomeType !== null;
    if (!isMarked) await requireSpaceForOutcome(change);
    const outcome = await takeCleared(change.db, message.id);
    if (outcome) await put(change.db, outcome);
    else if (!isMarked) throw refuse('This message has no recently cleared outcome to restore.');
    return outcome !== undefined;
  });
}
