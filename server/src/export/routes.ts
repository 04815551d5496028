import { transcriptFileName } from '@meeting/core/export';
import contentDisposition from 'content-disposition';
import { Readable } from 'node:stream';
import { z } from 'zod';
import type { Routes } from '../http/routes';
import { roomParams } from '../http/schemas';
import { listParticipants } from '../participants/queries';
import { asMember, readRoom } from '../rooms/access';
import { listAgenda } from '../rooms/queries';
import { streamTranscript } from './stream';

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

const querystring = z.object({
  timeZone: z
    .string()
    .refine(isTimeZone, 'must be an IANA name, such as Asia/Shanghai')
    .default('UTC'),
});

export const exportRoutes: Routes = async (app, { services }) => {
  app.get(
    '/api/rooms/:roomId/export',
    { schema: { params: roomParams, querystring } },
    async (request, reply) => {
      const access = asMember(request);
      const { timeZone } = request.query;
      const meeting = await readRoom(services, access, async ({ db, room }) => ({
        room,
        agenda: await listAgenda(db, room.id),
        participants: await listParticipants(db, room.id),
        timeZone,
      }));
      return reply
        .type('text/markdown; charset=utf-8')
        .header(
          'content-disposition',
          contentDisposition(transcriptFileName(meeting.room, timeZone)),
        )
        .send(Readable.from(streamTranscript(services, access, meeting), { objectMode: false }));
    },
  );
};
