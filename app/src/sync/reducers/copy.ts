import {
  isMarked,
  type Message,
  type MessagePage,
  type Participant,
  type Room,
  type RoomEvent,
  type RoomState,
} from '@meeting/core';
import type { RoomAnswer } from '@/api/rooms';
import type { OutcomeHead } from '@/utils/outcomes';
import type { RoomCopy } from '../state';
import { patch, reuse, reuseEach, without } from './identity';
import { findBySeq, merge, newer, newestUpTo, spans } from './sequence';

/** The newest copy of a message, so that every list holds the same object. */
export function truthOf(copy: RoomCopy, message: Message): Message {
  const lists = [copy.marked, copy.excerpt?.messages ?? [], copy.timeline.messages];
  return lists.reduce((truth, list) => newer(findBySeq(list, message.seq), truth), message);
}

function mergeWithin(stretch: MessagePage, incoming: readonly Message[]): MessagePage {
  const isWithin = (message: Message): message is Message => spans(stretch, message.seq);
  return patch(stretch, { messages: merge(stretch.messages, incoming, isWithin) });
}

/** A message outside the loaded stretches changes the marked list only, so they have no holes. */
function withMessages(copy: RoomCopy, messages: readonly Message[]): RoomCopy {
  const incoming = messages.map((message) => truthOf(copy, message));
  const isIncoming = (head: OutcomeHead): boolean => incoming.some(({ seq }) => seq === head.seq);
  return patch(copy, {
    timeline: mergeWithin(copy.timeline, incoming),
    excerpt: copy.excerpt && mergeWithin(copy.excerpt, incoming),
    marked: merge(copy.marked, incoming, isMarked),
    ...(copy.omitted && { omitted: without(copy.omitted, isIncoming) }),
  });
}

/** Shows messages before their events arrive. The version stays, so nothing between is skipped. */
export function withEarlyMessages(copy: RoomCopy, messages: readonly Message[]): RoomCopy {
  return withMessages(
    copy,
    messages.filter(({ version }) => version > copy.version),
  );
}

const newerRoom = (known: Room | undefined, room: Room): Room =>
  known && known.version > room.version ? known : reuse(known, room);

export function withRoomAnswer(copy: RoomCopy, { room, agenda }: RoomAnswer): RoomCopy {
  if (room.version <= copy.version || room.version < copy.room.version) return copy;
  return patch(copy, { room, agenda: agenda ? reuseEach(copy.agenda, agenda) : copy.agenda });
}

function withParticipant(participants: Participant[], changed: Participant): Participant[] {
  return participants.some(({ id }) => id === changed.id)
    ? participants.map((known) => (known.id === changed.id ? reuse(known, changed) : known))
    : [...participants, changed];
}

/** Applies the event numbered one higher than the copy. */
export function withEvent(copy: RoomCopy, { payload }: RoomEvent): RoomCopy {
  const next = { ...('message' in payload ? withMessages(copy, [payload.message]) : copy) };
  next.version = payload.version;
  if ('room' in payload) next.room = newerRoom(copy.room, payload.room);
  if ('agenda' in payload) next.agenda = reuseEach(copy.agenda, payload.agenda);
  if ('participant' in payload) {
    next.participants = withParticipant(copy.participants, payload.participant);
  }
  return next;
}

/** Where a catch-up starts: never at a message known only from a send or a page. */
export function catchUpAnchor(copy: RoomCopy | undefined): string | undefined {
  if (!copy || copy.omitted || copy.partial) return undefined;
  return newestUpTo(copy.timeline.messages, copy.version)?.id;
}

function headOf(copy: RoomCopy | undefined, state: RoomState) {
  return {
    room: newerRoom(copy?.room, state.room),
    agenda: reuseEach(copy?.agenda, state.agenda),
    participants: reuseEach(copy?.participants, state.participants),
    me: state.me,
    readSeq: Math.max(copy?.readSeq ?? 0, state.readSeq),
    blocked: copy?.blocked ?? state.blocked,
    version: state.room.version,
  };
}

export function withCatchUp(copy: RoomCopy, state: RoomState): RoomCopy {
  return patch(withMessages(copy, state.messages), headOf(copy, state));
}

const unlessChanged = <Copy extends Message>(known: Copy, fetched: Copy): Copy =>
  known.version === fetched.version ? known : fetched;

/** A whole room replaces the loaded stretches, except what is newer than it. */
export function withSnapshot(copy: RoomCopy | undefined, state: RoomState): RoomCopy {
  const messages = reuseEach(copy?.timeline.messages, state.messages, unlessChanged);
  const fresh: RoomCopy = {
    ...headOf(copy, state),
    timeline: reuse(copy?.timeline, { messages, hasEarlier: state.hasEarlier, hasLater: false }),
    excerpt: null,
    marked: reuseEach(copy?.marked, state.marked.filter(isMarked), unlessChanged),
  };
  return copy ? withEarlyMessages(fresh, [...copy.timeline.messages, ...copy.marked]) : fresh;
}

/** Keeps the newest `count` messages of the timeline. */
export function trimmed(copy: RoomCopy, count: number): RoomCopy {
  const { messages } = copy.timeline;
  if (messages.length <= count) return patch(copy, { excerpt: null });
  const timeline = { messages: messages.slice(-count), hasEarlier: true, hasLater: false };
  return { ...copy, timeline, excerpt: null };
}
