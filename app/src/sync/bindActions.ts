import type { Message } from '@meeting/core';
import type { Api } from '@/api/client';
import { hasCode } from '@/api/errors';
import type { RoomAnswer } from '@/api/rooms';
import type { SyncActions } from './actions';
import type { Engine } from './engine';
import { quietly } from './quietly';
import { without } from './reducers/identity';
import { withoutUnsent } from './reducers/unsent';

/** One set of actions for good, each call going to the engine of the moment. */
export function bindActions(engine: () => Engine): SyncActions {
  async function whenRestored<Result>(act: (engine: Engine) => Promise<Result>): Promise<Result> {
    const current = engine();
    await current.restored;
    return act(current);
  }

  /** A 404 can mean that the room is gone, which the list then finds out. */
  const write = <Result>(act: (api: Api, rooms: Engine['rooms']) => Promise<Result>) =>
    whenRestored(({ context, rooms }) =>
      act(context.api, rooms).catch((error: unknown) => {
        if (hasCode(error, 'not_found')) rooms.list.refresh.request();
        throw error;
      }),
    );
  const writeRoom = (request: (api: Api) => Promise<RoomAnswer>) =>
    write(async (api, rooms) => rooms.acceptRoom(await request(api)));
  const writeMessage = (request: (api: Api) => Promise<Message>) =>
    write(async (api, rooms) => rooms.acceptMessage(await request(api)));
  const pager = (roomId: string) => engine().rooms.find(roomId)?.pager;

  return {
    refreshRooms: () => whenRestored(({ rooms }) => rooms.list.refresh.run()),
    createRoom: (input) => write(async (api, rooms) => rooms.enter(await api.createRoom(input))),
    joinRoom: (code) => write(async (api, rooms) => rooms.enter(await api.joinRoom(code))),
    editRoom: (roomId, input) => writeRoom((api) => api.editRoom(roomId, input)),
    moveStatus: (roomId, move) => writeRoom((api) => api.moveStatus(roomId, move)),
    moveAgenda: (roomId, toIndex) => writeRoom((api) => api.moveAgenda(roomId, toIndex)),
    leaveRoom: (roomId) => write((api, rooms) => rooms.leave(roomId, api.leaveRoom(roomId))),
    deleteRoom: (roomId, confirmTitle) =>
      write((api, rooms) => rooms.leave(roomId, api.deleteRoom(roomId, confirmTitle))),
    removeParticipant: (roomId, participantId) =>
      write(async (api, rooms) => {
        await api.removeParticipant(roomId, participantId);
        await quietly(rooms.open(roomId).catchUp.run());
      }),
    setBlocked: (participantId, blocked) =>
      write((_api, rooms) => rooms.list.setBlocked(participantId, blocked)),
    dismissDeparture: (roomId) =>
      engine().context.update((state) => ({
        ...state,
        departures: without(state.departures, (departure) => departure.roomId === roomId),
      })),

    loadRoom: (roomId) => whenRestored(({ rooms }) => rooms.open(roomId).load()),
    watchRoom: (roomId) => engine().presence.watch(roomId),
    loadEarlier: async (roomId) => pager(roomId)?.extend('earlier'),
    loadLater: async (roomId) => pager(roomId)?.extend('later'),
    loadAround: (roomId, messageId) =>
      whenRestored(({ rooms }) => rooms.open(roomId).pager.jumpToMessage(messageId)),
    loadUnread: (roomId, readSeq) =>
      whenRestored(({ rooms }) => rooms.open(roomId).pager.jumpToUnread(readSeq)),
    closeExcerpt: (roomId) => pager(roomId)?.closeExcerpt(),
    markRead: (roomId, messageId) => engine().rooms.find(roomId)?.readPosition.advance(messageId),

    send: (roomId, body) => engine().send(roomId, body),
    dismissDiscarded: (id) => engine().context.update((state) => withoutUnsent(state, [{ id }])),
    saveDraft: (roomId, text) => engine().drafts.save(roomId, text),
    signalTyping: (roomId) => engine().presence.signalTyping(roomId),

    markOutcome: (roomId, id, input) => writeMessage((api) => api.markOutcome(roomId, id, input)),
    tickOutcome: (roomId, id, done) => writeMessage((api) => api.tickOutcome(roomId, id, done)),
    clearOutcome: (roomId, id) => writeMessage((api) => api.clearOutcome(roomId, id)),
    restoreOutcome: (roomId, id) => writeMessage((api) => api.restoreOutcome(roomId, id)),
  };
}
