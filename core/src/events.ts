import type { AgendaItem, Message, Participant, Room } from './model';

interface RoomEventFields {
  'message:new': { message: Message };
  'outcome:changed': { message: Message };
  'message:changed': { message: Message };
  'room:status': { room: Room };
  'agenda:moved': { room: Room };
  'room:changed': { room: Room; agenda: AgendaItem[] };
  'participant:changed': { participant: Participant; room: Room };
  'room:deleted': object;
}

export type RoomEventName = keyof RoomEventFields;

export const ROOM_EVENT_NAMES = [
  'message:new',
  'outcome:changed',
  'message:changed',
  'room:status',
  'agenda:moved',
  'room:changed',
  'participant:changed',
  'room:deleted',
] as const satisfies readonly RoomEventName[];

export type RoomEventPayload<Name extends RoomEventName> = RoomEventFields[Name] & {
  roomId: string;
  version: number;
};

/** One numbered change to a room. */
export type RoomEvent = {
  [Name in RoomEventName]: { name: Name; payload: RoomEventPayload<Name> };
}[RoomEventName];

/** Something of mine moved, perhaps on another device. */
export type MyChange =
  | { change: 'read'; roomId: string; readSeq: number; unreadCount: number }
  | { change: 'blocks' }
  | { change: 'profile' };

export type ServerEvents = {
  [Name in RoomEventName]: (payload: RoomEventPayload<Name>) => void;
} & {
  /** `present` lists the people who have the room on screen and the agents who are listening. */
  'presence:changed': (payload: { roomId: string; present: string[] }) => void;
  typing: (payload: { roomId: string; participantId: string }) => void;
  'me:changed': (payload: MyChange) => void;
};

/** `now` lets a device with a wrong clock count the agenda down correctly. */
export type JoinAnswer =
  { version: number; present: string[]; now: string } | { error: string; message: string };

export interface ClientEvents {
  /** Names the room on screen, in place of any other. Repeated while it stays there. */
  'room:join': (payload: { roomId: string }, acknowledge: (answer: JoinAnswer) => void) => void;
  'room:leave': (payload: { roomId: string }) => void;
  typing: (payload: { roomId: string }) => void;
}
