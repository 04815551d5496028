/** The shapes that travel between server and app. Times are ISO 8601 in UTC, dates `yyyy-mm-dd`. */

export interface User {
  id: string;
  email: string;
  displayName: string;
  needsName: boolean;
  createdAt: string;
}

export type RoomStatus = 'live' | 'paused' | 'ended';

export interface Room {
  id: string;
  hostId: string;
  title: string;
  status: RoomStatus;
  currentAgendaIndex: number;
  inviteVersion: number;
  /** Goes up by one with each event in the room. */
  version: number;
  createdAt: string;
  updatedAt: string;
  /** Time spent on the current item before `agendaRunningSince`. */
  agendaElapsedMs: number;
  /** Null while the room isn't live. */
  agendaRunningSince: string | null;
}

export interface RoomSummary extends Room {
  unreadCount: number;
  lastActivityAt: string;
  /** As in `RoomState`, so that a client can count unread messages as they arrive. */
  me: string;
  blocked: string[];
}

export interface AgendaItem {
  id: string;
  position: number;
  title: string;
  durationMin: number | null;
}

export type ParticipantKind = 'human' | 'agent';

/** The name that an erased account leaves in its rooms. */
export const DELETED_USER = 'Deleted user';

export interface Participant {
  id: string;
  kind: ParticipantKind;
  name: string;
  role: 'host' | 'member' | 'agent';
  state: 'active' | 'removed' | 'left';
  joinedAt: string;
  /** True for an agent that has yet to use its token. */
  invited: boolean;
}

export const OUTCOME_TYPES = ['decision', 'action'] as const;
export type OutcomeType = (typeof OUTCOME_TYPES)[number];

export interface Outcome {
  type: OutcomeType;
  assigneeParticipantId: string | null;
  dueDate: string | null;
  summary: string | null;
  done: boolean;
  /** A participant's id. */
  markedBy: string;
  markedAt: string;
}

export type StatusMove = 'pause' | 'resume' | 'end' | 'reopen';

/** What a system message records, for each device to word in its own language. */
export type SystemNote =
  | { type: 'agenda_moved'; position: number; title: string }
  | { type: 'status_moved'; move: StatusMove }
  | { type: 'joined' | 'left' | 'removed'; participantId: string }
  | { type: 'awaiting_human' };

export interface Message {
  id: string;
  roomId: string;
  /** The author; for a system message, whoever caused it. */
  participantId: string;
  kind: 'text' | 'system';
  /** Empty while hidden, and once its author's account is deleted. */
  body: string;
  agendaItemId: string | null;
  createdAt: string;
  hidden: boolean;
  /** The room version that created it, which gives the order. */
  seq: number;
  /** The room version that last changed it. Of two copies, the higher is the truth. */
  version: number;
  proposes: OutcomeType | null;
  outcome: Outcome | null;
  system: SystemNote | null;
}

export interface MessagePage {
  messages: Message[];
  hasEarlier: boolean;
  hasLater: boolean;
}

export interface RoomState {
  room: Room;
  agenda: AgendaItem[];
  /** Includes those who left or were removed, so that every message has an author. */
  participants: Participant[];
  messages: Message[];
  /** Every visible message with an outcome; empty in a catch-up. */
  marked: Message[];
  hasEarlier: boolean;
  /** A catch-up was too far behind, and this is the plain answer instead. */
  reset: boolean;
  /** My participant id. */
  me: string;
  readSeq: number;
  /** Ids of the participants I block. */
  blocked: string[];
}

export interface Invite {
  id: string;
  kind: ParticipantKind;
  agentName: string | null;
  singleUse: boolean;
  uses: number;
  createdAt: string;
  expiresAt: string | null;
}

export interface HumanInvitation {
  invite: Invite;
  code: string;
  link: string;
}

export interface AgentInvitation {
  invite: Invite;
  participant: Participant;
  endpoint: string;
  token: string;
}

export const REPORT_REASONS = ['spam', 'harassment', 'inappropriate', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** A message with open reports, or a hidden one. Only here does a hidden message keep its body. */
export interface ReportedMessage {
  message: Message;
  reports: { reason: ReportReason; note: string | null; createdAt: string }[];
}

export interface Block {
  participantId: string;
  name: string;
}

export type PushPlatform = 'ios' | 'android';
