import type { Message, MessagePage } from '@meeting/core';
import { prepared } from '../db/prepared';
import type { Db } from '../db/schema';
import { ApiError } from '../http/errors';
import { findMessage, selectMessages, toMessage } from './queries';

interface PageRequest {
  before?: string;
  after?: string;
  around?: string;
  /** Around the first message past this seq, as for opening at the unread line. */
  aroundSeq?: number;
  limit: number;
}

interface Range {
  roomId: string;
  seq: number;
  limit: number;
}

/** The largest integer that PostgreSQL compares a `seq` with. */
const END = 2 ** 31 - 1;
const LONGEST_CATCH_UP = 500;

const stepping = (comparison: '<' | '>', direction: 'desc' | 'asc') =>
  prepared((db, { roomId, seq, limit }: Range) =>
    selectMessages(db)
      .where('messages.roomId', '=', roomId)
      .where('seq', comparison, seq)
      .orderBy('seq', direction)
      .limit(limit),
  );
const selectEarlier = stepping('<', 'desc');
const selectLater = stepping('>', 'asc');

const selectChanged = prepared((db, { roomId, seq, limit }: Range) =>
  selectMessages(db)
    .where('messages.roomId', '=', roomId)
    .where('version', '>', seq)
    .whereRef('version', '>', 'seq')
    .orderBy('version')
    .limit(limit),
);

/** Up to `earlier` messages below a seq, and up to `later` from it on. */
async function pageAt(
  db: Db,
  roomId: string,
  seq: number,
  { earlier = 0, later = 0 },
): Promise<MessagePage> {
  const below = await selectEarlier(db, { roomId, seq, limit: earlier + 1 });
  const above = await selectLater(db, { roomId, seq: seq - 1, limit: later + 1 });
  return {
    messages: [...below.slice(0, earlier).reverse(), ...above.slice(0, later)].map(toMessage),
    hasEarlier: below.length > earlier,
    hasLater: above.length > later,
  };
}

export const latestPage = (db: Db, roomId: string, limit: number): Promise<MessagePage> =>
  pageAt(db, roomId, END, { earlier: limit });

export async function readPage(db: Db, roomId: string, request: PageRequest): Promise<MessagePage> {
  const { before, after, around, aroundSeq, limit } = request;
  const earlier = Math.floor(limit / 2);
  const bothWays = { earlier, later: limit - earlier };
  if (aroundSeq !== undefined) {
    const page = await pageAt(db, roomId, Math.min(aroundSeq + 1, END), bothWays);
    if (page.messages.some(({ seq }) => seq > aroundSeq)) return page;
  }
  const anchorId = before ?? after ?? around;
  if (anchorId === undefined) return latestPage(db, roomId, limit);
  const anchor = await findMessage(db, roomId, anchorId);
  if (!anchor) {
    throw new ApiError(
      'invalid_cursor',
      "That isn't a message of this room. Load the latest page.",
    );
  }
  if (before) return pageAt(db, roomId, anchor.seq, { earlier: limit });
  if (after) return pageAt(db, roomId, anchor.seq + 1, { later: limit });
  return pageAt(db, roomId, anchor.seq, bothWays);
}

/** Messages created or changed since one. Nothing, if they are too many or the id is unknown. */
export async function changedSince(
  db: Db,
  roomId: string,
  messageId: string,
): Promise<Pick<MessagePage, 'messages' | 'hasEarlier'> | undefined> {
  const anchor = await findMessage(db, roomId, messageId);
  if (!anchor) return undefined;
  const range = { roomId, seq: anchor.seq, limit: LONGEST_CATCH_UP + 1 };
  const rows = [...(await selectChanged(db, range)), ...(await selectLater(db, range))];
  const bySeq = new Map<number, Message>(rows.map((row) => [row.seq, toMessage(row)]));
  if (bySeq.size > LONGEST_CATCH_UP) return undefined;
  return { messages: [...bySeq.values()].sort((a, b) => a.seq - b.seq), hasEarlier: true };
}
