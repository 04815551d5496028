import type { Message } from '@meeting/core';
import { calendarDate } from './dates';

/** The message that a timeline opens at, and how it is set apart. */
export interface Anchor {
  id: string;
  shownAs: 'unread' | 'target' | 'plain';
}

export interface TimelineRow {
  message: Message;
  pending: boolean;
  startsDay: boolean;
  /** How the message that the list opened at is shown. */
  anchor: Anchor['shownAs'] | null;
}

const days = new WeakMap<Message, string>();

/** Remembered, because every new message has the rows built again. */
function dayOf(message: Message): string {
  const day = days.get(message) ?? calendarDate(message.createdAt);
  days.set(message, day);
  return day;
}

interface Queued {
  localId: string;
  roomId: string;
  body: string;
  createdAt: string;
}

/** Has the id that the stored message will have, so its row stays in place when it is sent. */
export function asMessage({ localId, roomId, body, createdAt }: Queued, me: string): Message {
  const unset = { agendaItemId: null, proposes: null, outcome: null, system: null };
  const unnumbered = { seq: Infinity, version: 0, hidden: false };
  return {
    id: localId,
    roomId,
    participantId: me,
    kind: 'text',
    body,
    createdAt,
    ...unset,
    ...unnumbered,
  };
}

export function timelineRows(
  messages: Message[],
  hasEarlier: boolean,
  anchor: Anchor | null,
): TimelineRow[] {
  return messages.map((message, index) => {
    const previous = messages[index - 1];
    return {
      message,
      pending: message.seq === Infinity,
      startsDay: previous ? dayOf(message) > dayOf(previous) : !hasEarlier,
      anchor: message.id === anchor?.id ? anchor.shownAs : null,
    };
  });
}

export const isSameRow = (a: TimelineRow, b: TimelineRow): boolean =>
  a.message === b.message && a.startsDay === b.startsDay && a.anchor === b.anchor;
