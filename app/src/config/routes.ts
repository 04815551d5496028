import type { OutcomeFilter } from '@/utils/outcomes';

type InRoom = { roomId: string };

export type Routes = {
  Rooms: undefined;
  NewRoom: undefined;
  /** `message` opens the room at that message, highlighted. */
  Room: InRoom & { filter?: OutcomeFilter; message?: string };
  EditRoom: InRoom;
  Participants: InRoom;
  Invites: InRoom;
  Export: InRoom;
  Assistant: InRoom;
  Reports: InRoom;
  Settings: undefined;
};

export const ROUTE_PATHS: Record<keyof Routes, string> = {
  Rooms: '',
  NewRoom: 'rooms/new',
  Room: 'rooms/:roomId',
  EditRoom: 'rooms/:roomId/edit',
  Participants: 'rooms/:roomId/participants',
  Invites: 'rooms/:roomId/invites',
  Export: 'rooms/:roomId/export',
  Assistant: 'rooms/:roomId/assistant',
  Reports: 'rooms/:roomId/reports',
  Settings: 'settings',
};

export function roomIdOf({ params }: { params?: object }): string | undefined {
  return params && 'roomId' in params ? String(params.roomId) : undefined;
}
