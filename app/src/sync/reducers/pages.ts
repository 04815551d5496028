import type { Message, MessagePage } from '@meeting/core';
import type { RoomCopy } from '../state';
import { truthOf, withEarlyMessages } from './copy';
import { patch } from './identity';
import { endOf, merge, startOf } from './sequence';

const always = (_message: Message): _message is Message => true;

const overlap = (one: MessagePage, other: MessagePage): boolean =>
  startOf(one) <= endOf(other) && startOf(other) <= endOf(one);

function join(known: MessagePage, added: MessagePage): MessagePage {
  return patch(known, {
    messages: merge(known.messages, added.messages, always),
    hasEarlier: known.hasEarlier && added.hasEarlier,
  });
}

/**
 * Joins an unbroken stretch to the loaded ones that it overlaps. If it overlaps neither, a jump
 * makes it the excerpt; otherwise the reader has moved on, and it is dropped.
 */
export function withStretch(copy: RoomCopy, page: MessagePage, isJump: boolean): RoomCopy {
  const messages = page.messages.map((message) => truthOf(copy, message));
  // Only the timeline is kept running to the newest message.
  const added = { messages, hasEarlier: page.hasEarlier, hasLater: true };
  const extended = copy.excerpt && overlap(copy.excerpt, added) ? join(copy.excerpt, added) : null;
  const stretch = extended ?? added;
  const isShown = isJump || extended !== null;
  const placed = overlap(copy.timeline, stretch)
    ? { timeline: join(copy.timeline, stretch), excerpt: isShown ? null : copy.excerpt }
    : { excerpt: isShown ? stretch : copy.excerpt };
  return withEarlyMessages(patch(copy, placed), messages);
}
