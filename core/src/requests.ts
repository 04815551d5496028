import type { OutcomeType, ReportReason } from './model';

export interface AgendaItemInput {
  /** Set for an item that the agenda already has. */
  id?: string;
  title: string;
  durationMin?: number | null;
}

export interface RoomInput {
  title: string;
  agenda: AgendaItemInput[];
}

export interface OutcomeInput {
  type: OutcomeType;
  assigneeParticipantId?: string | null;
  dueDate?: string | null;
  summary?: string | null;
}

export interface ReportInput {
  reason: ReportReason;
  note?: string;
}

export type SignInProof = { email: string; code: string } | { token: string };

export type CodeDelivery = 'email' | 'console';
