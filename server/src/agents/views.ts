import {
  AGENT_LIMITS,
  findMentions,
  type AgentEvents,
  type AgentRoom,
  type AgentRoomStatus,
} from '@meeting/core';
import type { Db, RoomRow } from '../db/schema';
import { listParticipants } from '../participants/queries';
import { readRoom, type Access } from '../rooms/access';
import { listAgenda } from '../rooms/queries';
import type { Services } from '../services';
import { cursorAt, findPosition } from './cursor';
import { listOutcomeChanges, listVisibleMessages, requireAgendaItem } from './queries';

const statusOf = async (db: Db, room: RoomRow): Promise<AgentRoomStatus> => ({
  status: room.status,
  currentAgenda: await requireAgendaItem(db, room.currentAgendaItemId),
});

export function describeRoom(services: Services, agent: Access): Promise<AgentRoom> {
  return readRoom(services, agent, async ({ db, room, me }) => {
    const history = { roomId: room.id, after: 0, upTo: room.version };
    const { outcomes } = await listOutcomeChanges(db, me.id, history);
    return {
      you: { id: me.id, name: me.name },
      room: { title: room.title, ...(await statusOf(db, room)) },
      agenda: (await listAgenda(db, room.id)).map(({ id, ...item }) => item),
      participants: await listParticipants(db, room.id),
      outcomes: outcomes.filter(({ type }) => type !== null),
      cursor: cursorAt(room.id, room.version),
    };
  });
}

interface Reading {
  events: AgentEvents;
  /** The room version up to which outcome changes are no reason to answer. */
  settledUpTo: number;
  lastOutcomeChange: number;
}

/** What has happened since `after`, from one snapshot. */
export function readEvents(services: Services, agent: Access, after?: string): Promise<Reading> {
  return readRoom(services, agent, async ({ db, room, active, me }) => {
    const position = await findPosition(db, room, after);
    const since = { roomId: room.id, after: position.version, upTo: room.version };
    const { messagesPerPoll } = AGENT_LIMITS;
    const rows = await listVisibleMessages(db, since, messagesPerPoll);
    const page = rows.slice(0, messagesPerPoll);
    const hasMore = rows.length > page.length;
    const upTo = (hasMore && page.at(-1)?.seq) || room.version;
    const { outcomes, lastChange } = await listOutcomeChanges(db, me.id, { ...since, upTo });

    // With everyone's names, "@Planner Bot" is no mention of an agent named Planner.
    const names = [me.name, ...active.map(({ name }) => name)];
    const mentionsMe = (body: string): boolean =>
      findMentions(body, [me.name]).length > 0 &&
      findMentions(body, names).some(({ name }) => name === me.name);
    const messages = page.map(
      ({ id, author, authorId, authorKind, kind, body, createdAt, proposes }) => ({
        id,
        author,
        authorId,
        kind: kind === 'system' ? kind : authorKind,
        body,
        createdAt,
        self: kind === 'text' && authorId === me.id,
        mentionsYou: kind === 'text' && mentionsMe(body),
        proposes,
      }),
    );

    const cursor = cursorAt(room.id, upTo);
    return {
      events: { messages, outcomes, room: await statusOf(db, room), cursor, hasMore },
      settledUpTo: position.exact ? position.version : room.version,
      lastOutcomeChange: lastChange,
    };
  });
}
