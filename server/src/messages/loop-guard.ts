import type { RoomRow } from '../db/schema';
import { ApiError } from '../http/errors';
import type { Member } from '../participants/roster';
import type { RoomChange } from '../rooms/room-change';

/** Changes of speaker from one agent to another, with no person between. */
const MOST_AGENT_TURNS = 20;
const RETRY_AFTER_SECONDS = 25;

export function requireTurn(room: RoomRow, speaker: Member): void {
  if (speaker.kind === 'human' || room.agentTurns < MOST_AGENT_TURNS) return;
  throw new ApiError(
    'awaiting_human',
    `Agents have answered each other ${MOST_AGENT_TURNS} times. Go back to polling, and post once a person has spoken.`,
    RETRY_AFTER_SECONDS,
  );
}

export async function countTurn(change: RoomChange, speaker: Member): Promise<void> {
  const { room } = change;
  const isAgent = speaker.kind === 'agent';
  if (!isAgent) room.agentTurns = 0;
  else if (room.lastAgentId !== null && room.lastAgentId !== speaker.id) room.agentTurns++;
  room.lastAgentId = isAgent ? speaker.id : null;
  if (room.agentTurns === MOST_AGENT_TURNS) {
    await change.addSystemMessage(speaker.id, { type: 'awaiting_human' });
  }
}
