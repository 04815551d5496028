import { prepared } from '../db/prepared';
import { agentRevoked } from '../http/errors';
import { admitAgent } from '../invites/join';
import type { AgentAccess } from '../rooms/access';
import type { Services } from '../services';
import { hashSecret } from './secrets';

const findAgent = prepared((db, { tokenHash }: { tokenHash: string }) =>
  db
    .selectFrom('agentCredentials')
    .innerJoin('participants', 'participants.id', 'participantId')
    .select(['participants.roomId', 'participantId', 'invited'])
    .where('tokenHash', '=', tokenHash)
    .where('revoked', '=', 0),
);

/** A token is an invite until its first request, and a credential from then on. */
export async function authenticateAgent(services: Services, token: string): Promise<AgentAccess> {
  const tokenHash = hashSecret(token);
  const [found] = await services.store.read((db) => findAgent(db, { tokenHash }));
  if (!found) throw agentRevoked();
  const agent = { roomId: found.roomId, participantId: found.participantId };
  if (found.invited) await admitAgent(services, agent);
  return agent;
}
