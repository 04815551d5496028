import { randomUUID } from 'node:crypto';
import type { Message, OutcomeType } from '@meeting/core';
import type { Rate } from '../limits/limits';
import { requireLive, type Access } from '../rooms/access';
import { changeRoom } from '../rooms/change';
import type { Services } from '../services';
import { countTurn, requireTurn } from './loop-guard';
import { findMessage, idConflict, toMessage } from './queries';

interface Draft {
  /** With an id of the sender's own, a retry posts once. */
  id?: string;
  body: string;
  proposes?: OutcomeType | null;
}

/** How people and agents alike post. */
export async function postMessage(
  services: Services,
  access: Access,
  draft: Draft,
): Promise<Message> {
  const { limits } = services;
  const [rate, sender]: [Rate, string] =
    'userId' in access
      ? ['personMessages', access.userId]
      : ['agentMessages', access.participantId];
  let counted = false;
  try {
    return await changeRoom(services, access, async (change, me) => {
      // A retry comes before every other rule: its first try got through, whatever happened since.
      const stored = draft.id && (await findMessage(change.db, change.room.id, draft.id));
      if (stored) {
        const same = stored.kind === 'text' && stored.body === draft.body;
        if (!same || stored.participantId !== me.id) throw idConflict();
        return toMessage(stored);
      }
      requireLive(change.room, me);
      requireTurn(change.room, me);
      await limits.take(rate, sender);
      counted = true;
      const message = await change.addMessage({
        id: draft.id ?? randomUUID(),
        participantId: me.id,
        kind: 'text',
        body: draft.body,
        proposes: draft.proposes ?? null,
        system: null,
      });
      await countTurn(change, me);
      return message;
    });
  } catch (error) {
    if (counted) await limits.giveBack(rate, sender);
    throw error;
  }
}
