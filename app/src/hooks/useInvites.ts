import type { Invite } from '@meeting/core';
import useSWR, { type SWRResponse } from 'swr';
import { api } from '@/stores/session';
import { useRoom, useRoomId } from './useRoom';

/** The room's open invites, fetched again whenever someone comes or goes, or the invites change. */
export function useInvites(): SWRResponse<Invite[]> {
  const roomId = useRoomId();
  const updatedAt = useRoom(({ room }) => room.updatedAt);
  const participants = useRoom((copy) => copy.participants);
  return useSWR(['invites', roomId, updatedAt, participants], () => api.listInvites(roomId));
}
