import type { Message, RoomSummary } from '@meeting/core';
import { trimmed } from '../reducers/copy';
import type { RoomCopy } from '../state';
import { headOnly, pack, unpack, type PackedRoom } from './packedRoom';
import { areStrings, encodeRecord, type Formats } from './records';

/** Android reads 2 MB a row and holds 6 MB in all; Safari holds 2.6 million characters. */
export const CACHE_CAPS = {
  /** In characters, at up to 3 bytes each. */
  allRooms: 1_900_000,
  roomBytes: 1_900_000,
  timelineBytes: 600_000,
  messages: 200,
  listedRooms: 300,
} as const;

export const ROOM_FORMATS: Formats<RoomCopy> = { 1: (copy: RoomCopy) => copy, 2: unpack };

const utf8 = new TextEncoder();
const bytesOf = (value: unknown): number => utf8.encode(JSON.stringify(value)).length;

/** How many of the last items fit in `budget` bytes. Reads no more than that. */
function countFitting(items: unknown[], budget: number): number {
  let size = 0;
  return items.length - 1 - items.findLastIndex((item) => (size += bytesOf(item) + 1) > budget);
}

/** The oldest outcomes lose all but what counts them, until the room fits. */
function withinCap(packed: PackedRoom): PackedRoom {
  const { outcomes } = packed;
  const heads = outcomes.map(headOnly);
  const rests = outcomes.map(([, , , , rest]) => rest ?? null);
  const spare = CACHE_CAPS.roomBytes - bytesOf({ ...packed, outcomes: heads });
  const cut = outcomes.length - countFitting(rests, spare);
  return { ...packed, outcomes: [...heads.slice(0, cut), ...outcomes.slice(cut)] };
}

/** As much of a room as one cache entry holds: its newest messages, then its newest outcomes. */
export function encodeRoom(copy: RoomCopy): string {
  const recent = trimmed(copy, CACHE_CAPS.messages);
  const kept = trimmed(recent, countFitting(recent.timeline.messages, CACHE_CAPS.timelineBytes));
  return encodeRecord(withinCap(pack(kept)), 2);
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
