import type { Message, Outcome, Room, RoomStatus, StatusMove } from './model';

export const STATUS_MOVES: Record<StatusMove, { from: readonly RoomStatus[]; to: RoomStatus }> = {
  pause: { from: ['live'], to: 'paused' },
  resume: { from: ['paused'], to: 'live' },
  end: { from: ['live', 'paused'], to: 'ended' },
  reopen: { from: ['ended'], to: 'live' },
};

/** Time spent on the current agenda item. It stands still while the room isn't live. */
export function timeOnAgendaItem(
  room: Pick<Room, 'agendaElapsedMs' | 'agendaRunningSince'>,
  now: number,
): number {
  const running = room.agendaRunningSince === null ? 0 : now - Date.parse(room.agendaRunningSince);
  return room.agendaElapsedMs + Math.max(0, running);
}

export type MarkedMessage = Message & { outcome: Outcome };

export const isMarked = (message: Message): message is MarkedMessage => message.outcome !== null;

/** The words that stand for an outcome in a list. */
export const outcomeText = ({ outcome, body }: MarkedMessage): string => outcome.summary ?? body;
