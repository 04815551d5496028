import type { Message, MessagePage } from '@meeting/core';

/** Lists of messages in `seq` order, searched by halving and copied at most once per change. */

/** How many of the messages come at or before `seq`. */
export function countUpTo(messages: readonly Message[], seq: number): number {
  let low = 0;
  let high = messages.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((messages[middle]?.seq ?? Infinity) <= seq) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function newestUpTo(messages: readonly Message[], seq: number): Message | undefined {
  return messages[countUpTo(messages, seq) - 1];
}

export function findBySeq(messages: readonly Message[], seq: number): Message | undefined {
  const found = newestUpTo(messages, seq);
  return found?.seq === seq ? found : undefined;
}

/** Of two copies of a message the higher version is the truth; a tie keeps the first. */
export function newer<Copy extends Message>(first: Copy | undefined, second: Copy): Copy {
  return first && first.version >= second.version ? first : second;
}

/** Adds or replaces each of `incoming` that `belongs`, and takes out those that don't. */
export function merge<Kept extends Message>(
  messages: Kept[],
  incoming: readonly Message[],
  belongs: (message: Message) => message is Kept,
): Kept[] {
  let merged = messages;
  for (const message of incoming) {
    const end = countUpTo(merged, message.seq);
    const known = merged[end - 1]?.seq === message.seq ? merged[end - 1] : undefined;
    const added = belongs(message) ? [message] : [];
    if (known ? known.version >= message.version : added.length === 0) continue;
    if (merged === messages) merged = messages.slice();
    merged.splice(known ? end - 1 : end, known ? 1 : 0, ...added);
  }
  return merged;
}

/** The `seq` from which a stretch has every message. */
export const startOf = ({ messages, hasEarlier }: MessagePage): number =>
  hasEarlier ? (messages[0]?.seq ?? Infinity) : 0;

/** The `seq` up to which a stretch has every message. */
export const endOf = ({ messages, hasLater }: MessagePage): number =>
  hasLater ? (messages.at(-1)?.seq ?? 0) : Infinity;

export const spans = (stretch: MessagePage, seq: number): boolean =>
  startOf(stretch) <= seq && seq <= endOf(stretch);
