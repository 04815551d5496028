import {
  AGENT_LIMITS,
  ERROR_STATUS,
  OUTCOME_TYPES,
  TEXT_RULES,
  type AgentEvents,
  type AgentRoom,
  type ErrorCode,
} from '@meeting/core';
import { z } from 'zod';
import { id, text } from '../http/schemas';

const outcomeType = z.enum(OUTCOME_TYPES);
const instant = z.string().meta({ format: 'date-time' });
const cursor = z.string().describe('Pass it as `after` in the next poll.');

const agendaItem = z.object({
  position: z.number().describe('Counts from 0.'),
  title: z.string(),
  durationMin: z.number().nullable(),
});

const roomStatus = z.object({
  status: z.enum(['live', 'paused', 'ended']).describe('Only a live room takes posts.'),
  currentAgenda: agendaItem,
});

const participant = z.object({
  id: z.string(),
  kind: z.enum(['human', 'agent']),
  name: z.string(),
  role: z.enum(['host', 'member', 'agent']),
  state: z.enum(['active', 'removed', 'left']),
  joinedAt: instant,
  invited: z.boolean().describe('An agent that has yet to use its token.'),
});

const message = z.object({
  id: z.string(),
  author: z.string().describe('For a system message, whoever caused it.'),
  authorId: z.string(),
  kind: z.enum(['human', 'agent', 'system']),
  body: z.string(),
  createdAt: instant,
  self: z.boolean().describe('You wrote it.'),
  mentionsYou: z.boolean(),
  proposes: outcomeType.nullable(),
});

const outcome = z.object({
  messageId: z.string(),
  type: outcomeType.nullable().describe('Null once the mark is cleared or the message hidden.'),
  text: z.string().nullable().describe('The summary, or else the body of the message.'),
  assignee: z.string().nullable().describe('A name.'),
  assignedToYou: z.boolean(),
  dueDate: z.string().meta({ format: 'date' }).nullable(),
  done: z.boolean(),
});

export const roomAnswer = z.object({
  you: z.object({ id: z.string(), name: z.string() }),
  room: roomStatus.extend({ title: z.string() }),
  agenda: z.array(agendaItem),
  participants: z.array(participant),
  outcomes: z.array(outcome).describe('Every standing decision and action item.'),
  cursor,
}) satisfies z.ZodType<AgentRoom>;

export const eventsQuery = z.object({
  after: z
    .string()
    .optional()
    .describe('A cursor or a message id. Without it, the room is read from its start.'),
  wait: z.coerce
    .number()
    .min(0)
    .default(AGENT_LIMITS.waitSeconds)
    .describe(`Seconds to wait for news, cut to ${AGENT_LIMITS.waitSeconds}. 0 doesn't wait.`),
});

export const eventsAnswer = z.object({
  messages: z.array(message).describe(`Oldest first, at most ${AGENT_LIMITS.messagesPerPoll}.`),
  outcomes: z.array(outcome).describe('Those that changed.'),
  room: roomStatus,
  cursor,
  hasMore: z.boolean().describe('More messages follow: poll again before you reply.'),
}) satisfies z.ZodType<AgentEvents>;

export const postBody = z.object({
  body: text('body').describe(`Markdown, up to ${TEXT_RULES.body.max} characters.`),
  id: id.nullish().describe('A UUID of your own making. With it, a retry posts once.'),
  proposes: outcomeType.nullish().describe('Asks a person to confirm the message as this outcome.'),
});

export const postAnswer = z.object({ id: z.string(), createdAt: instant });

const ANY_ROUTE: ErrorCode[] = ['unauthorized', 'rate_limited', 'unavailable'];

/** A route's error answers, by status. */
export function refusals(...own: ErrorCode[]): Record<number, z.ZodType> {
  const codes = [...ANY_ROUTE, ...own];
  const body = z.object({
    error: z.string(),
    message: z.string().describe('The cause, and what to do next.'),
  });
  return Object.fromEntries(
    codes.map((code) => {
      const alike = codes.filter((other) => ERROR_STATUS[other] === ERROR_STATUS[code]);
      return [ERROR_STATUS[code], body.describe(alike.join(' or '))];
    }),
  );
}
