import type {
  AgendaItem,
  AgentInvitation,
  HumanInvitation,
  Invite,
  Room,
  RoomInput,
  RoomState,
  RoomSummary,
  StatusMove,
} from '@meeting/core';
import type { Send } from './http';

export interface RoomAnswer {
  room: Room;
  agenda?: AgendaItem[];
}

export interface RoomsApi {
  listRooms(): Promise<RoomSummary[]>;
  createRoom(input: RoomInput): Promise<RoomState>;
  joinRoom(code: string): Promise<RoomState>;
  /** With `after`, a catch-up from that message. */
  fetchRoom(roomId: string, after?: string): Promise<RoomState>;
  editRoom(roomId: string, input: RoomInput): Promise<RoomAnswer>;
  moveStatus(roomId: string, move: StatusMove): Promise<RoomAnswer>;
  moveAgenda(roomId: string, toIndex: number): Promise<RoomAnswer>;
  leaveRoom(roomId: string): Promise<void>;
  deleteRoom(roomId: string, confirmTitle: string): Promise<void>;
  removeParticipant(roomId: string, participantId: string): Promise<void>;
  exportRoom(roomId: string, timeZone: string): Promise<string>;
  listInvites(roomId: string): Promise<Invite[]>;
  invitePeople(roomId: string, singleUse: boolean): Promise<HumanInvitation>;
  inviteAgent(roomId: string, agentName: string): Promise<AgentInvitation>;
  revokeInvite(roomId: string, inviteId: string): Promise<void>;
  rotateInvites(roomId: string): Promise<RoomAnswer>;
}

/** A room's id can come from the address bar, so it is escaped. */
export const roomUrl = (roomId: string, rest = ''): string =>
  `/api/rooms/${encodeURIComponent(roomId)}${rest}`;

export function createRoomsApi(send: Send): RoomsApi {
  const post = <Body>(url: string, data: object = {}) => send<Body>({ method: 'POST', url, data });
  return {
    listRooms: () =>
      send<{ rooms: RoomSummary[] }>({ url: '/api/rooms' }).then(({ rooms }) => rooms),
    createRoom: (input) => post('/api/rooms', input),
    joinRoom: (code) => post('/api/join', { code }),
    fetchRoom: (roomId, after) => send({ url: roomUrl(roomId), params: { after } }),
    editRoom: (roomId, input) => send({ method: 'PATCH', url: roomUrl(roomId), data: input }),
    moveStatus: (roomId, move) => post(roomUrl(roomId, `/${move}`)),
    moveAgenda: (roomId, toIndex) => post(roomUrl(roomId, '/agenda/move'), { toIndex }),
    leaveRoom: (roomId) => post(roomUrl(roomId, '/leave')),
    deleteRoom: (roomId, confirmTitle) => post(roomUrl(roomId, '/delete'), { confirmTitle }),
    removeParticipant: (roomId, participantId) =>
      send({ method: 'DELETE', url: roomUrl(roomId, `/participants/${participantId}`) }),
    exportRoom: (roomId, timeZone) =>
      send({ url: roomUrl(roomId, '/export'), params: { timeZone }, timeout: 120_000 }),
    listInvites: (roomId) =>
      send<{ invites: Invite[] }>({ url: roomUrl(roomId, '/invites') }).then(
        ({ invites }) => invites,
      ),
    invitePeople: (roomId, singleUse) =>
      post(roomUrl(roomId, '/invites'), { kind: 'human', singleUse }),
    inviteAgent: (roomId, agentName) =>
      post(roomUrl(roomId, '/invites'), { kind: 'agent', agentName }),
    revokeInvite: (roomId, inviteId) =>
      send({ method: 'DELETE', url: roomUrl(roomId, `/invites/${inviteId}`) }),
    rotateInvites: (roomId) => post(roomUrl(roomId, '/invites/rotate')),
  };
}
