import type { MarkedMessage, OutcomeType } from '@meeting/core';
import type { OutcomeHead } from '@/utils/outcomes';
import type { RoomCopy } from '../state';

/** Format 2 of a cached room. Its outcomes are rows, a third the size of the messages' own JSON. */
export interface PackedRoom extends Omit<RoomCopy, 'marked' | 'omitted'> {
  /** Participants and agenda items, which rows name by their place here. */
  ids: (string | null)[];
  /** Oldest first. */
  outcomes: OutcomeRow[];
}

type Head = [seq: number, agendaItem: number, type: OutcomeType, done: 0 | 1];

type Rest = [
  id: string,
  version: number,
  author: number,
  createdAt: number,
  body: string,
  proposes: OutcomeType | null,
  assignee: number,
  dueDate: string | null,
  summary: string | null,
  markedBy: number,
  markedAt: number,
];

/** With no `rest`, the outcome is only counted. */
type OutcomeRow = [...head: Head, rest?: Rest];

export const headOnly = ([seq, item, type, done]: OutcomeRow): Head => [seq, item, type, done];

export function pack({ marked, omitted = [], ...copy }: RoomCopy): PackedRoom {
  const places = new Map<string | null, number>();
  const placeOf = (id: string | null): number =>
    places.get(id) ?? places.set(id, places.size).size - 1;

  const headOf = ({ seq, agendaItemId, outcome }: OutcomeHead): Head => [
    seq,
    placeOf(agendaItemId),
    outcome.type,
    outcome.done ? 1 : 0,
  ];
  const restOf = ({ outcome, ...message }: MarkedMessage): Rest => [
    message.id,
    message.version,
    placeOf(message.participantId),
    Date.parse(message.createdAt),
    message.body,
    message.proposes,
    placeOf(outcome.assigneeParticipantId),
    outcome.dueDate,
    outcome.summary,
    placeOf(outcome.markedBy),
    Date.parse(outcome.markedAt),
  ];

  const whole = marked.map((message): OutcomeRow => [...headOf(message), restOf(message)]);
  const outcomes = [...omitted.map(headOf), ...whole].sort(([one], [other]) => one - other);
  return { ...copy, ids: [...places.keys()], outcomes };
}

export function unpack({ ids, outcomes, ...copy }: PackedRoom): RoomCopy {
  const marked: MarkedMessage[] = [];
  const omitted: OutcomeHead[] = [];
  for (const [seq, item, type, done, rest] of outcomes) {
    const head = { seq, agendaItemId: ids[item] ?? null, outcome: { type, done: done === 1 } };
    if (rest) marked.push(messageOf(head, rest, ids, copy.room.id));
    else omitted.push(head);
  }
  return { ...copy, marked, ...(omitted.length > 0 && { omitted }) };
}

function messageOf(
  head: OutcomeHead,
  rest: Rest,
  ids: PackedRoom['ids'],
  roomId: string,
): MarkedMessage {
  const [id, version, author, createdAt, body, proposes, ...outcome] = rest;
  const [assignee, dueDate, summary, markedBy, markedAt] = outcome;
  return {
    ...head,
    id,
    roomId,
    version,
    participantId: ids[author] ?? '',
    createdAt: new Date(createdAt).toISOString(),
    body,
    proposes,
    // Only visible text messages carry an outcome.
    kind: 'text',
    hidden: false,
    system: null,
    outcome: {
      ...head.outcome,
      assigneeParticipantId: ids[assignee] ?? null,
      dueDate,
      summary,
      markedBy: ids[markedBy] ?? '',
      markedAt: new Date(markedAt).toISOString(),
    },
  };
}
