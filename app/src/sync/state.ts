import type {
  AgendaItem,
  ErrorCode,
  MarkedMessage,
  MessagePage,
  Participant,
  Room,
  RoomSummary,
} from '@meeting/core';
import type { OutcomeHead } from '@/utils/outcomes';

/** This device's copy of a room. */
export interface RoomCopy {
  room: Room;
  agenda: AgendaItem[];
  participants: Participant[];
  me: string;
  readSeq: number;
  blocked: string[];
  /** The room version up to which everything has been applied. */
  version: number;
  /** An unbroken stretch that ends at the newest message. */
  timeline: MessagePage;
  /** An older stretch that the reader jumped to, until paging joins it to the timeline. */
  excerpt: MessagePage | null;
  /** Every visible message with an outcome, oldest first. */
  marked: MarkedMessage[];
  /** The oldest outcomes, where the cache had no space for them. The next catch-up brings them. */
  omitted?: OutcomeHead[];
  /** Likewise from a cache of format 1, which kept no count of those that it left out. */
  partial?: boolean;
}

export interface PendingMessage {
  /** Becomes the message's id, so that a retry posts once. */
  localId: string;
  roomId: string;
  body: string;
  createdAt: string;
  attempts: number;
}

/** A queued message that the room no longer took, kept until its author has seen the notice. */
export interface DiscardedMessage {
  localId: string;
  roomId: string;
  body: string;
  cause: ErrorCode;
}

/** A room that went away without my asking. `gone` means that it happened while I was offline. */
export interface Departure {
  roomId: string;
  title: string;
  cause: 'removed' | 'deleted' | 'gone';
}

export interface SyncState {
  /** `connecting` lasts only until the first attempt ends. */
  connection: 'connecting' | 'online' | 'offline';
  /** Latest activity first; null until read from the cache or the server. */
  summaries: RoomSummary[] | null;
  rooms: Record<string, RoomCopy>;
  /** In sending order. An entry leaves in the same update that adds it to the timeline. */
  pending: PendingMessage[];
  discarded: DiscardedMessage[];
  departures: Departure[];
  drafts: Record<string, string>;
  /** Participant ids, for the room on screen. `typing` leaves me out. */
  present: string[];
  typing: string[];
  /** Add to the device's time to get the server's. */
  clockOffsetMs: number;
}

export const INITIAL_STATE: SyncState = {
  connection: 'connecting',
  summaries: null,
  rooms: {},
  pending: [],
  discarded: [],
  departures: [],
  drafts: {},
  present: [],
  typing: [],
  clockOffsetMs: 0,
};
