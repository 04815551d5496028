import type { RoomChange } from '../rooms/room-change';

/** Ends a participant's access. The event that says so is the last that they get. */
export async function dismiss(
  change: RoomChange,
  participantId: string,
  state: 'left' | 'removed',
): Promise<void> {
  await change.db
    .updateTable('agentCredentials')
    .set({ revoked: 1 })
    .where('roomId', '=', change.room.id)
    .where('participantId', '=', participantId)
    .execute();
  await change.updateParticipant(participantId, { state });
}
