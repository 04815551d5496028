import type { AgentAgendaItem, AgentOutcome } from '@meeting/core';
import { prepared } from '../db/prepared';
import type { Db } from '../db/schema';

interface Stretch {
  roomId: string;
  /** Room versions: later than `after`, up to and including `upTo`. */
  after: number;
  upTo: number;
}

export const listVisibleMessages = prepared(
  (db, { roomId, after, limit }: { roomId: string; after: number; limit: number }) =>
    db
      .selectFrom('messages')
      .innerJoin('participants as author', 'author.id', 'messages.participantId')
      .select(['messages.id', 'messages.kind', 'body', 'createdAt', 'proposes', 'messages.seq'])
      .select(['author.id as authorId', 'author.name as author', 'author.kind as authorKind'])
      .where('messages.roomId', '=', roomId)
      .where('messages.seq', '>', after)
      .where('hidden', '=', 0)
      .orderBy('messages.seq')
      .limit(limit),
);

const selectOutcomeChanges = prepared((db, { roomId, after, upTo }: Stretch) =>
  db
    .selectFrom('messages')
    .leftJoin('outcomes', (join) =>
      join.onRef('outcomes.messageId', '=', 'messages.id').on('messages.hidden', '=', 0),
    )
    .leftJoin('participants as assignee', 'assignee.id', 'outcomes.assigneeParticipantId')
    .select(['messages.id', 'body', 'outcomeVersion', 'type', 'summary', 'dueDate', 'done'])
    .select(['assignee.id as assigneeId', 'assignee.name as assignee'])
    .where('messages.roomId', '=', roomId)
    .where('outcomeVersion', '>', after)
    .where('outcomeVersion', '<=', upTo)
    .orderBy('outcomeVersion'),
);

/** The outcomes whose latest change lies in a stretch, as one agent sees them, oldest change first. */
export async function listOutcomeChanges(
  db: Db,
  agentId: string,
  stretch: Stretch,
): Promise<{ outcomes: AgentOutcome[]; lastChange: number }> {
  const rows = await selectOutcomeChanges(db, stretch);
  const outcomes = rows.map((row) => ({
    messageId: row.id,
    type: row.type,
    text: row.type && (row.summary ?? row.body),
    assignee: row.assignee,
    assignedToYou: row.assigneeId === agentId,
    dueDate: row.dueDate,
    done: row.done === 1,
  }));
  return { outcomes, lastChange: rows.at(-1)?.outcomeVersion ?? 0 };
}

const selectAgendaItem = prepared((db, { id }: { id: string }) =>
  db.selectFrom('agendaItems').select(['position', 'title', 'durationMin']).where('id', '=', id),
);

export async function requireAgendaItem(db: Db, id: string): Promise<AgentAgendaItem> {
  const [item] = await selectAgendaItem(db, { id });
  if (!item) throw new Error('The room has no current agenda item.');
  return item;
}
