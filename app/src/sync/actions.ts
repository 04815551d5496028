import type { OutcomeInput, RoomInput, StatusMove } from '@meeting/core';

/**
 * What screens can ask of the sync engine. A promise rejects with an `ApiError`, having changed
 * nothing locally; when it resolves, the state already shows the change.
 */
export interface SyncActions {
  refreshRooms(): Promise<void>;
  /** Resolves with the room's id. */
  createRoom(input: RoomInput): Promise<string>;
  /** Resolves with the room's id. */
  joinRoom(code: string): Promise<string>;
  editRoom(roomId: string, input: RoomInput): Promise<void>;
  moveStatus(roomId: string, move: StatusMove): Promise<void>;
  moveAgenda(roomId: string, toIndex: number): Promise<void>;
  leaveRoom(roomId: string): Promise<void>;
  deleteRoom(roomId: string, confirmTitle: string): Promise<void>;
  removeParticipant(roomId: string, participantId: string): Promise<void>;
  setBlocked(participantId: string, blocked: boolean): Promise<void>;
  dismissDeparture(roomId: string): void;

  /** Shows the cached copy at once, and resolves when it has caught up. */
  loadRoom(roomId: string): Promise<void>;
  /** Keeps the room live and me present in it, until the returned function is called. */
  watchRoom(roomId: string): () => void;
  /** These two extend the excerpt if there is one, and otherwise the timeline. */
  loadEarlier(roomId: string): Promise<void>;
  loadLater(roomId: string): Promise<void>;
  /** Brings a message into the timeline or an excerpt, unless it is already there. */
  loadAround(roomId: string, messageId: string): Promise<void>;
  /** Likewise for the first message after a read position. */
  loadUnread(roomId: string, readSeq: number): Promise<void>;
  closeExcerpt(roomId: string): void;
  /** Safe to call for every message that scrolls into view. */
  markRead(roomId: string, messageId: string): void;

  /** Queues the message, which shows as pending at once, and clears the room's draft. */
  send(roomId: string, body: string): void;
  dismissDiscarded(localId: string): void;
  saveDraft(roomId: string, text: string): void;
  /** Safe to call for every keystroke. */
  signalTyping(roomId: string): void;

  markOutcome(roomId: string, messageId: string, input: OutcomeInput): Promise<void>;
  tickOutcome(roomId: string, messageId: string, done: boolean): Promise<void>;
  clearOutcome(roomId: string, messageId: string): Promise<void>;
  /** Undoes `clearOutcome`, unless the message has been marked again. */
  restoreOutcome(roomId: string, messageId: string): Promise<void>;
}
