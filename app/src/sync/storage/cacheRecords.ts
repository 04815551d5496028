import type { Message, RoomSummary } from '@meeting/core';
import { trimmed } from '../reducers/copy';
import type { RoomCopy } from '../state';
import { areStrings } from './records';

/** In characters, at up to 3 bytes each. Android reads 2 MB a row and holds 6 MB in all. */
export const CACHE_CAPS = {
  allRooms: 1_500_000,
  oneRoom: 650_000,
  timeline: 200_000,
  messages: 200,
  listedRooms: 300,
} as const;

/** How many of the newest messages fit in `budget` characters. Reads no more than that. */
function countFitting(messages: Message[], budget: number): number {
  let size = 0;
  const overflowAt = messages.findLastIndex(
    (message) => (size += JSON.stringify(message).length + 1) > budget,
  );
  return messages.length - 1 - overflowAt;
}

/** As much of a room as one cache entry holds: its newest messages, then its newest outcomes. */
export function fitForCache(copy: RoomCopy): RoomCopy {
  const recent = trimmed(copy, CACHE_CAPS.messages);
  const kept = trimmed(recent, countFitting(recent.timeline.messages, CACHE_CAPS.timeline));
  const used = JSON.stringify({ ...kept, marked: [] }).length;
  const count = countFitting(copy.marked, CACHE_CAPS.oneRoom - used);
  if (count === copy.marked.length) return kept;
  return { ...kept, marked: copy.marked.slice(copy.marked.length - count), partial: true };
}

const isMessage = ({ id, participantId, body, createdAt, seq, version }: Message): boolean =>
  areStrings(id, participantId, body, createdAt) && seq <= version;

export function isWholeCopy(copy: RoomCopy): boolean {
  return (
    areStrings(copy.room.id, copy.room.title, copy.me, ...copy.blocked) &&
    Number.isInteger(copy.version + copy.readSeq) &&
    copy.agenda.every(({ id, title }) => areStrings(id, title)) &&
    copy.participants.every(({ id, name }) => areStrings(id, name)) &&
    copy.timeline.messages.every(isMessage) &&
    copy.marked.every((message) => isMessage(message) && areStrings(message.outcome.type))
  );
}

export function isWholeList(summaries: RoomSummary[]): boolean {
  return summaries.every(({ id, title, lastActivityAt, me, blocked }) =>
    areStrings(id, title, lastActivityAt, me, ...blocked),
  );
}
