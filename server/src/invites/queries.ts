import type { Invite } from '@meeting/core';
import type { Db, InviteRow, RoomRow } from '../db/schema';
import type { Member } from '../participants/roster';

export function isOpen(invite: InviteRow, room: RoomRow): boolean {
  const expired = invite.expiresAt !== null && Date.parse(invite.expiresAt) <= Date.now();
  return invite.inviteVersion === room.inviteVersion && invite.usedBy === null && !expired;
}

export function toInvite(row: InviteRow, active: readonly Member[]): Invite {
  const { id, kind, uses, createdAt, expiresAt } = row;
  const agentName = active.find((member) => member.id === row.agentId)?.name ?? null;
  return { id, kind, agentName, singleUse: row.singleUse === 1, uses, createdAt, expiresAt };
}

export async function listOpenInvites(db: Db, room: RoomRow): Promise<InviteRow[]> {
  const rows = await db
    .selectFrom('invites')
    .selectAll()
    .where('roomId', '=', room.id)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  return rows.filter((row) => isOpen(row, room));
}
