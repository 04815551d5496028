import type {
  OutcomeType,
  Participant,
  ParticipantKind,
  PushPlatform,
  ReportReason,
  Room,
} from '@meeting/core';
import type { Kysely } from 'kysely';

/** SQLite has no booleans, so both databases store 0 or 1. Times are ISO 8601 text in both. */
type Flag = 0 | 1;

export const flag = (value: boolean): Flag => (value ? 1 : 0);

export interface UserRow {
  id: string;
  email: string;
  /** Null until the person chooses one. */
  displayName: string | null;
  /** Set from the first write of the account's deletion, which may take many. */
  deleting: Flag;
  createdAt: string;
}

interface SessionRow {
  id: string;
  userId: string;
  tokenHash: string;
  lastUsedAt: string;
}

interface SignInCodeRow {
  email: string;
  codeHash: string;
  linkHash: string;
  expiresAt: string;
  /** Wrong tries at this code. */
  wrongTries: number;
  /** Wrong tries since the last sign-in, over all codes. */
  wrongStreak: number;
}

export interface RoomRow extends Room {
  currentAgendaItemId: string;
  /** When the latest message was stored. */
  lastActivityAt: string;
  /** Replaced whenever a participant changes, so that it can key a cache of them. */
  rosterTag: string;
  /** The loop guard: the last agent to speak, and the changes of speaker since a person did. */
  lastAgentId: string | null;
  agentTurns: number;
}

interface AgendaItemRow {
  id: string;
  roomId: string;
  position: number;
  title: string;
  durationMin: number | null;
}

export interface ParticipantRow extends Omit<Participant, 'invited'> {
  roomId: string;
  /** Null for an agent, and once the account is deleted. */
  userId: string | null;
  invited: Flag;
  /** The room version that first added them, which gives the order. */
  seq: number;
  readSeq: number;
}

export interface InviteRow {
  id: string;
  roomId: string;
  kind: ParticipantKind;
  /** Null for an agent, whose token is kept as a credential. */
  codeHash: string | null;
  agentId: string | null;
  inviteVersion: number;
  singleUse: Flag;
  uses: number;
  /** Who spent a single-use invite. */
  usedBy: string | null;
  createdBy: string;
  createdAt: string;
  expiresAt: string | null;
}

interface AgentCredentialRow {
  id: string;
  roomId: string;
  participantId: string;
  tokenHash: string;
  revoked: Flag;
}

export interface MessageRow {
  id: string;
  roomId: string;
  participantId: string;
  kind: 'text' | 'system';
  body: string;
  agendaItemId: string | null;
  createdAt: string;
  hidden: Flag;
  seq: number;
  version: number;
  proposes: OutcomeType | null;
  /** A `SystemNote` as JSON. */
  system: string | null;
  /** The room version at which its outcome last changed, or was hidden or restored. */
  outcomeVersion: number | null;
}

export interface OutcomeRow {
  messageId: string;
  roomId: string;
  type: OutcomeType;
  assigneeParticipantId: string | null;
  dueDate: string | null;
  summary: string | null;
  done: Flag;
  markedBy: string;
  markedAt: string;
}

interface ReportRow {
  id: string;
  roomId: string;
  messageId: string;
  /** A participant's id. */
  reporterId: string;
  reason: ReportReason;
  note: string | null;
  status: 'open' | 'reviewed';
  createdAt: string;
}

interface BlockRow {
  blockerUserId: string;
  blockedParticipantId: string;
  /** Set for a person, whose block covers every shared room and outlives this one. */
  blockedUserId: string | null;
  /** Set for an agent, whose block goes with its room. */
  roomId: string | null;
  createdAt: string;
}

export interface PushTokenRow {
  token: string;
  platform: PushPlatform;
  sessionId: string;
  userId: string;
}

export interface Tables {
  users: UserRow;
  sessions: SessionRow;
  signInCodes: SignInCodeRow;
  rooms: RoomRow;
  agendaItems: AgendaItemRow;
  participants: ParticipantRow;
  invites: InviteRow;
  agentCredentials: AgentCredentialRow;
  messages: MessageRow;
  outcomes: OutcomeRow;
  /** For Undo: each message's outcome that was just cleared, or changed to a decision. */
  clearedOutcomes: OutcomeRow & { clearedAt: string };
  reports: ReportRow;
  blocks: BlockRow;
  pushTokens: PushTokenRow;
}

export type Db = Kysely<Tables>;
