import type { Participant } from '@meeting/core';
import { createContext, use } from 'react';
import { useSync } from '@/stores/sync';
import type { RoomCopy } from '@/sync/state';

/** Provided by `RoomScope`, which unmounts its children when the room goes. */
export const RoomIdContext = createContext('');

export const useRoomId = (): string => use(RoomIdContext);

export function useRoom<Slice>(select: (copy: RoomCopy) => Slice): Slice {
  const roomId = useRoomId();
  return useSync(({ rooms }) => {
    const copy = rooms[roomId];
    if (!copy) throw new Error('useRoom must be used inside a RoomScope');
    return select(copy);
  });
}

export const useParticipant = (id: string | null): Participant | undefined =>
  useRoom(({ participants }) => participants.find((participant) => participant.id === id));

export const useIsHost = (): boolean =>
  useRoom(({ participants, me }) => participants.find(({ id }) => id === me)?.role === 'host');

export const useIsLive = (): boolean => useRoom(({ room }) => room.status === 'live');

export const useIsBlocked = (participantId: string): boolean =>
  useRoom(({ blocked }) => blocked.includes(participantId));

export const useActiveParticipants = (): Participant[] =>
  useRoom((copy) => copy.participants).filter(({ state }) => state === 'active');
