import type { Invite } from '@meeting/core';
import useSWR, { type SWRResponse } from 'swr';
import { api } from '@/stores/session';
import { useRoom, useRoomId } from './useRoom';

/** The room's open invites, fetched again whenever someone comes or goes, or they are rotated. */
export function useInvites(): SWRResponse<Invite[]> {
  const roomId = useRoomId();
  const inviteVersion = useRoom(({ room }) => room.inviteVersion);
  const participants = useRoom((copy) => copy.participants);
  return useSWR(['invites', roomId, inviteVersion, participants], () => api.listInvites(roomId));
}
