import type { Message, MessagePage } from '@meeting/core';
import { countsAsUnread } from './summaries';
import type { RoomCopy } from '../state';
import type { Anchor } from '@/utils/timelineRows';

export const holds = (stretch: MessagePage | null | undefined, id?: string): boolean =>
  stretch?.messages.some((message) => message.id === id) ?? false;

export const isLoaded = (copy: RoomCopy | undefined, id: string): boolean =>
  holds(copy?.excerpt, id) || holds(copy?.timeline, id);

/** The first loaded message that I haven't read. */
export function unreadAnchor(copy: RoomCopy | undefined): Anchor | null {
  if (!copy) return null;
  const isUnread = (message: Message): boolean =>
    message.seq > copy.readSeq && countsAsUnread(message, copy);
  const first = copy.excerpt?.messages.find(isUnread) ?? copy.timeline.messages.find(isUnread);
  return first ? { id: first.id, shownAs: 'unread' } : null;
}
