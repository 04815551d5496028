import type { Message, ReportedMessage, ReportInput } from '@meeting/core';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { flag, type Db } from '../db/schema';
import { ApiError } from '../http/errors';
import { requireMessage, selectMessages, toMessage } from '../messages/queries';
import { readRoom, type Access } from '../rooms/access';
import { changeRoom } from '../rooms/change';
import type { Services } from '../services';

const REPORTS_TO_HIDE = 3;

const openReports = (db: Db, roomId: string) =>
  db.selectFrom('reports').where('reports.roomId', '=', roomId).where('status', '=', 'open');

async function requireReportable(db: Db, roomId: string, messageId: string): Promise<Message> {
  const message = toMessage(await requireMessage(db, roomId, messageId));
  if (message.kind === 'text') return message;
  throw new ApiError('invalid_request', "A system message can't be reported or hidden.");
}

/** A person reports a message once, so those whom the host overruled can't hide it again. */
export function reportMessage(
  services: Services,
  access: Access,
  messageId: string,
  { reason, note }: ReportInput,
): Promise<void> {
  return changeRoom(services, access, async (change, me) => {
    const { db, room, now } = change;
    const message = await requireReportable(db, room.id, messageId);
    if (message.participantId === me.id) {
      throw new ApiError('invalid_request', "You can't report your own message.");
    }
    await db
      .insertInto('reports')
      .values({
        id: randomUUID(),
        roomId: room.id,
        messageId,
        reporterId: me.id,
        reason,
        note: note ?? null,
        status: 'open',
        createdAt: now,
      })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    if (message.hidden) return;
    const open = await openReports(db, room.id)
      .select('id')
      .where('messageId', '=', messageId)
      .execute();
    if (open.length >= REPORTS_TO_HIDE) {
      await change.updateMessage(messageId, 'message:changed', { hidden: flag(true) });
    }
  });
}

/** Newest message first, each with its open reports. Who reported stays private. */
export function listReported(services: Services, host: Access): Promise<ReportedMessage[]> {
  return readRoom(services, host, async ({ db, room }) => {
    const open = await openReports(db, room.id)
      .select(['messageId', 'reason', 'note', 'createdAt'])
      .orderBy('createdAt')
      .execute();
    const reportsOf = new Map<string, ReportedMessage['reports']>();
    for (const { messageId, ...report } of open) {
      reportsOf.set(messageId, [...(reportsOf.get(messageId) ?? []), report]);
    }

    const hidden = db
      .selectFrom('messages')
      .select('id')
      .where('roomId', '=', room.id)
      .where('hidden', '=', sql.lit(1));
    const rows = await selectMessages(db)
      .where('messages.id', 'in', hidden.union(openReports(db, room.id).select('messageId as id')))
      .orderBy('messages.seq', 'desc')
      .execute();
    return rows.map((row) => ({
      message: { ...toMessage(row), body: row.body },
      reports: reportsOf.get(row.id) ?? [],
    }));
  });
}

/** Either verdict closes the message's reports. */
export function reviewMessage(
  services: Services,
  host: Access,
  messageId: string,
  hidden: boolean,
): Promise<Message> {
  return changeRoom(services, host, async (change) => {
    const { db, room } = change;
    const message = await requireReportable(db, room.id, messageId);
    await db
      .updateTable('reports')
      .set({ status: 'reviewed' })
      .where('messageId', '=', messageId)
      .execute();
    if (message.hidden === hidden) return message;
    return change.updateMessage(messageId, 'message:changed', { hidden: flag(hidden) });
  });
}
