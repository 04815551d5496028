import type { Routes } from '../http/routes';
import { id, roomParams } from '../http/schemas';
import { asHost, asMember } from '../rooms/access';
import { leaveRoom, removeParticipant } from './departures';

export const participantRoutes: Routes = async (app, { services }) => {
  app.post(
    '/api/rooms/:roomId/leave',
    { schema: { params: roomParams } },
    async (request, reply) => {
      await leaveRoom(services, asMember(request));
      return reply.code(204).send();
    },
  );

  app.delete(
    '/api/rooms/:roomId/participants/:participantId',
    { schema: { params: roomParams.extend({ participantId: id }) } },
    async (request, reply) => {
      await removeParticipant(services, asHost(request), request.params.participantId);
      return reply.code(204).send();
    },
  );
};
