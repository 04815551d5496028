import { OUTCOME_TYPES } from '@meeting/core';
import { z } from 'zod';
import type { Session } from '../auth/sessions';
import type { Routes } from '../http/routes';
import { id, messageParams as params, text } from '../http/schemas';
import { asMember } from '../rooms/access';
import { clear, mark, restore, tick, type Target } from './marking';

const OUTCOME = '/api/rooms/:roomId/messages/:messageId/outcome';

const outcome = z.object({
  type: z.enum(OUTCOME_TYPES),
  assigneeParticipantId: id.nullish(),
  dueDate: z.iso.date('must be a date such as 2027-03-05').nullish(),
  summary: text('summary').nullish(),
});

const targetOf = (request: { params: z.infer<typeof params>; session: Session }): Target => ({
  access: asMember(request),
  messageId: request.params.messageId,
});

export const outcomeRoutes: Routes = async (app, { services }) => {
  app.put(OUTCOME, { schema: { params, body: outcome } }, async (request) => ({
    message: await mark(services, targetOf(request), request.body),
  }));

  app.patch(
    OUTCOME,
    { schema: { params, body: z.object({ done: z.boolean() }) } },
    async (request) => ({
      message: await tick(services, targetOf(request), request.body.done),
    }),
  );

  app.delete(OUTCOME, { schema: { params } }, async (request) => ({
    message: await clear(services, targetOf(request)),
  }));

  app.post(`${OUTCOME}/restore`, { schema: { params } }, async (request) => ({
    message: await restore(services, targetOf(request)),
  }));
};
