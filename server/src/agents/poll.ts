import type { AgentEvents } from '@meeting/core';
import { ApiError } from '../http/errors';
import type { AgentAccess } from '../rooms/access';
import type { Services } from '../services';
import { readEvents } from './views';

const WAITING_POLLS_PER_AGENT = 8;
/** An agent counts as listening for this long after a poll, which outlasts the longest wait. */
const LISTENING_MS = 30_000;

interface Poll {
  after?: string;
  waitSeconds: number;
  /** In place of an AbortSignal, which is costly to make and to abort for every poll. */
  onHangUp(listener: () => void): void;
}

/** One poll's wait. It remembers a change that comes while the poll is busy reading. */
class Wait {
  #over = false;
  #changed = false;
  #resume = (): void => {};

  wake = (): void => {
    this.#changed = true;
    this.#resume();
  };

  end = (): void => {
    this.#over = true;
    this.#resume();
  };

  /** Whether the room changed before the wait was over. */
  async nextChange(): Promise<boolean> {
    if (!this.#changed && !this.#over) await new Promise<void>((resume) => (this.#resume = resume));
    this.#changed = false;
    return !this.#over;
  }
}

/** The long poll. A waiting one runs no query until its room changes. */
export function longPoll(
  services: Services,
): (agent: AgentAccess, poll: Poll) => Promise<AgentEvents> {
  const { hub, presence, closing } = services;
  const waitsByAgent = new Map<string, Set<Wait>>();
  closing.addEventListener('abort', () => {
    for (const waits of waitsByAgent.values()) waits.forEach((wait) => wait.end());
  });

  const markListening = (agent: AgentAccess): void =>
    presence.mark({ holder: 'poll', ...agent }, LISTENING_MS);

  /** Holds one of the agent's places until the returned function is called. */
  function begin(
    wait: Wait,
    { participantId }: AgentAccess,
    { waitSeconds, onHangUp }: Poll,
  ): () => void {
    const waits = waitsByAgent.get(participantId) ?? new Set();
    if (waits.size >= WAITING_POLLS_PER_AGENT) {
      const message = `${waits.size} of your polls are already waiting. Keep one open at a time, and start the next when it answers.`;
      throw new ApiError('rate_limited', message, 1);
    }
    waitsByAgent.set(participantId, waits.add(wait));
    const timer = setTimeout(wait.end, waitSeconds * 1000);
    onHangUp(wait.end);
    return () => {
      clearTimeout(timer);
      waits.delete(wait);
      if (waits.size === 0) waitsByAgent.delete(participantId);
    };
  }

  return async (agent, poll) => {
    const wait = new Wait();
    // Watching starts before the first read, so that no commit falls between the two.
    const stopWatching = hub.watchRoom(agent.roomId, wait.wake);
    let release: (() => void) | undefined;
    try {
      let reading = await readEvents(services, agent, poll.after);
      markListening(agent);
      const { settledUpTo } = reading;
      const hasNews = (): boolean =>
        reading.events.messages.length > 0 || reading.lastOutcomeChange > settledUpTo;
      if (hasNews() || poll.waitSeconds === 0 || closing.aborted) {
        return reading.events;
      }

      release = begin(wait, agent, poll);
      while (!hasNews() && (await wait.nextChange())) {
        reading = await readEvents(services, agent, poll.after);
      }
      markListening(agent);
      return reading.events;
    } finally {
      stopWatching();
      release?.();
    }
  };
}
