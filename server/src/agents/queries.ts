import type { AgentAgendaItem, AgentOutcome } from '@meeting/core';
import { prepared } from '../db/prepared';
import type { Db } from '../db/schema';

interface Stretch {
  roomId: string;
  /** Room versions: later than `after`, up to and including `upTo`. */
  after: number;
  upTo: number;
}

const VERSIONS_PER_READ = 128;

const selectVisibleMessages = prepared((db, { roomId, after, upTo }: Stretch) =>
  db
    .selectFrom('messages')
    .innerJoin('participants as author', 'author.id', 'messages.participantId')
    .select(['messages.id', 'messages.kind', 'body', 'createdAt', 'proposes', 'messages.seq'])
    .select(['author.id as authorId', 'author.name as author', 'author.kind as authorKind'])
    .where('messages.roomId', '=', roomId)
    .where('messages.seq', '>', after)
    .where('messages.seq', '<=', upTo)
    .where('hidden', '=', 0)
    .orderBy('messages.seq'),
);

type VisibleMessages = Awaited<ReturnType<typeof selectVisibleMessages>>;

/**
 * Reads a stretch from its start until it has more than `enough`. It goes range by range: given
 * only a limit, PostgreSQL sorts the whole of a room that has outgrown its statistics.
 */
export async function listVisibleMessages(
  db: Db,
  stretch: Stretch,
  enough: number,
): Promise<VisibleMessages> {
  const rows: VisibleMessages = [];
  let { after } = stretch;
  while (after < stretch.upTo && rows.length <= enough) {
    const upTo = Math.min(after + VERSIONS_PER_READ, stretch.upTo);
    rows.push(...(await selectVisibleMessages(db, { ...stretch, after, upTo })));
    after = upTo;
  }
  return rows;
}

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
  const rows = stretch.after < stretch.upTo ? await selectOutcomeChanges(db, stretch) : [];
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
