// An agent that needs no model: mention it, and it lists the open action items.
//   AGENT_ENDPOINT=http://localhost:3000/agent/v1 AGENT_TOKEN=... npx tsx agent.ts
import type { AgentEvents, AgentOutcome, AgentRoom, ErrorBody } from '@meeting/core';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

const { AGENT_ENDPOINT, AGENT_TOKEN } = process.env;
if (!AGENT_ENDPOINT || !AGENT_TOKEN) throw new Error('Set AGENT_ENDPOINT and AGENT_TOKEN.');

/** Waits out outages and rate limits. Gives null where the room takes no posts for now. */
async function call<Answer>(path: string, body?: object): Promise<Answer | null> {
  for (;;) {
    const response = await fetch(`${AGENT_ENDPOINT}/${path}`, {
      method: body ? 'POST' : 'GET',
      headers: { authorization: `Bearer ${AGENT_TOKEN}` },
      body: body && JSON.stringify(body),
    }).catch(() => null);
    if (response?.ok) return (await response.json()) as Answer;
    if (response && response.status < 500) {
      const { error, message } = (await response.json()) as ErrorBody;
      if (error === 'room_not_live' || error === 'awaiting_human') return null;
      if (error !== 'rate_limited') throw new Error(message);
    }
    console.error(`${response?.statusText ?? 'No connection'}; trying again.`);
    await sleep(1000 * Number(response?.headers.get('retry-after') ?? 2));
  }
}

function listOpenItems(outcomes: AgentOutcome[]): string {
  const open = outcomes.filter(({ type, done }) => type === 'action' && !done);
  const lines = open.slice(0, 20).map(({ text, assignee, dueDate }) => {
    const firstWords = [...(text ?? '').replace(/\s+/g, ' ')].slice(0, 200).join('');
    return `- ${firstWords} → ${assignee}${dueDate ? `, due ${dueDate}` : ''}`;
  });
  return [`Open action items: ${open.length}`, ...lines].join('\n');
}

async function takePart(): Promise<void> {
  const start = (await call<AgentRoom>('room'))!;
  console.log(`Listening in ${start.room.title} as ${start.you.name}`);
  const outcomes = new Map(start.outcomes.map((outcome) => [outcome.messageId, outcome]));
  let { cursor } = start;

  for (;;) {
    const events = (await call<AgentEvents>(`events?after=${cursor}`))!;
    if (events.room.status === 'ended') return;
    // The next cursor comes from the poll, never from a post.
    cursor = events.cursor;
    for (const outcome of events.outcomes) outcomes.set(outcome.messageId, outcome);
    if (events.messages.some(({ kind, mentionsYou }) => kind === 'human' && mentionsYou)) {
      // With an id, a retry posts once.
      await call('messages', { id: randomUUID(), body: listOpenItems([...outcomes.values()]) });
    }
  }
}

takePart().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
