import type { Message, Outcome, SystemNote } from '@meeting/core';
import type { Nullable, SelectQueryBuilder } from 'kysely';
import { columns, prepared } from '../db/prepared';
import type { Db, MessageRow, OutcomeRow, Tables } from '../db/schema';
import { ApiError, notFound } from '../http/errors';

type OutcomeFields = Nullable<Omit<OutcomeRow, 'messageId' | 'roomId' | 'type'>>;

/** A message joined with its outcome, whose fields are null where it has none. */
export type StoredMessage = MessageRow & OutcomeFields & { outcomeType: OutcomeRow['type'] | null };

type MessageQuery = SelectQueryBuilder<
  Omit<Tables, 'outcomes'> & { outcomes: Nullable<OutcomeRow> },
  'messages' | 'outcomes',
  StoredMessage
>;

export function selectMessages(db: Db): MessageQuery {
  return db
    .selectFrom('messages')
    .leftJoin('outcomes', 'outcomes.messageId', 'messages.id')
    .selectAll('messages')
    .select([
      'outcomes.type as outcomeType',
      'assigneeParticipantId',
      'dueDate',
      'summary',
      'done',
      'markedBy',
      'markedAt',
    ]);
}

/** Every message that leaves the server passes here, so a hidden one's text goes nowhere. */
export function toMessage(
  row: Omit<MessageRow, 'outcomeVersion'> & Partial<StoredMessage>,
): Message {
  const hidden = row.hidden === 1;
  return {
    id: row.id,
    roomId: row.roomId,
    participantId: row.participantId,
    kind: row.kind,
    body: hidden ? '' : row.body,
    agendaItemId: row.agendaItemId,
    createdAt: row.createdAt,
    hidden,
    seq: row.seq,
    version: row.version,
    proposes: row.proposes,
    outcome: hidden ? null : toOutcome(row),
    system: row.system === null ? null : (JSON.parse(row.system) as SystemNote),
  };
}

function toOutcome(row: Partial<StoredMessage>): Outcome | null {
  const { outcomeType: type, markedBy, markedAt } = row;
  if (!type || !markedBy || !markedAt) return null;
  const { assigneeParticipantId = null, dueDate = null, summary = null } = row;
  return {
    type,
    assigneeParticipantId,
    dueDate,
    summary,
    done: row.done === 1,
    markedBy,
    markedAt,
  };
}

const selectById = prepared((db, { id }: { id: string }) =>
  selectMessages(db).where('messages.id', '=', id),
);

/** Another room's message is not found. */
export async function findMessage(
  db: Db,
  roomId: string,
  id: string,
): Promise<StoredMessage | undefined> {
  const [row] = await selectById(db, { id });
  return row?.roomId === roomId ? row : undefined;
}

export async function requireMessage(db: Db, roomId: string, id: string): Promise<StoredMessage> {
  const row = await findMessage(db, roomId, id);
  if (!row) throw notFound();
  return row;
}

const selectEverMarked = prepared((db, { roomId }: { roomId: string }) =>
  selectMessages(db).where('messages.roomId', '=', roomId).where('outcomeVersion', 'is not', null),
);

/** Every visible message with an outcome, oldest first. */
export async function listMarked(db: Db, roomId: string): Promise<Message[]> {
  // Sorted here: ordered in SQL, the planner walks the whole room to save itself the sort.
  return (await selectEverMarked(db, { roomId }))
    .map(toMessage)
    .filter(({ outcome }) => outcome !== null)
    .sort((a, b) => a.seq - b.seq);
}

export const idConflict = (): ApiError =>
  new ApiError('id_conflict', 'This id belongs to another message. Send this one with a new id.');

type FreshMessage = Omit<MessageRow, 'version' | 'hidden' | 'outcomeVersion'>;

const insertUnlessTaken = prepared((db, row: FreshMessage) =>
  db
    .insertInto('messages')
    .values({
      ...columns(row, 'id', 'roomId', 'participantId', 'kind', 'body', 'agendaItemId'),
      ...columns(row, 'createdAt', 'seq', 'proposes', 'system'),
      version: row.seq,
      hidden: 0,
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('seq'),
);

export async function insertMessage(db: Db, row: FreshMessage): Promise<Message> {
  const [inserted] = await insertUnlessTaken(db, row);
  if (!inserted) throw idConflict();
  return toMessage({ version: row.seq, hidden: 0, ...row });
}
