import type { Message, RoomEvent, RoomState } from '@meeting/core';
import type { RoomAnswer } from '@/api/rooms';
import type { SyncContext } from './context';
import { OpenRoom } from './openRoom';
import { quietly } from './quietly';
import { trimmed, withRoomAnswer } from './reducers/copy';
import { withoutKey } from './reducers/identity';
import { withoutRoom } from './reducers/rooms';
import { summaryOf, withListedRoom } from './reducers/summaries';
import { withoutUnsent } from './reducers/unsent';
import { RoomsList, type ArrivalListener } from './roomsList';
import type { Departure } from './state';
import type { Cache } from './storage/cache';

export const MOST_OPEN_ROOMS = 8;
/** A room that isn't on screen is cut back to this many messages when it reaches twice as many. */
export const KEPT_OFF_SCREEN = 200;
/** How long an event may trail other news of its version before it counts as lost. */
const EVENT_GRACE_MS = 1000;

interface RoomsHooks {
  isWatched(roomId: string): boolean;
  onArrival: ArrivalListener;
}

/** Which rooms I am in and which are in memory. Hands each event and answer to those it concerns. */
export class Rooms {
  readonly list: RoomsList;
  /** Least recently used first. */
  private readonly opened = new Map<string, OpenRoom>();
  private readonly leaving = new Set<string>();

  constructor(
    private readonly context: SyncContext,
    private readonly cache: Cache,
    private readonly hooks: RoomsHooks,
  ) {
    this.list = new RoomsList(context, {
      onArrival: hooks.onArrival,
      onMissing: (roomId) => this.drop(roomId, 'gone'),
      onFetched: () => {
        void cache.sweep();
        for (const roomId of this.opened.keys()) {
          this.expect(roomId, summaryOf(context.state, roomId)?.version ?? 0);
        }
      },
    });
  }

  find(roomId: string): OpenRoom | undefined {
    return this.opened.get(roomId);
  }

  open(roomId: string): OpenRoom {
    const room =
      this.opened.get(roomId) ??
      new OpenRoom(this.context, roomId, {
        readCached: () => this.cache.readRoom(roomId),
        onCaughtUp: (version) => this.expect(roomId, version),
        // The unread count was lowered by a read position that no longer holds.
        onStartedOver: () => this.list.refresh.request(),
        onMissing: () => this.drop(roomId, 'gone'),
      });
    this.opened.delete(roomId);
    this.opened.set(roomId, room);
    this.unloadSurplus();
    return room;
  }

  catchUpAll(): void {
    void quietly(this.list.refresh.run());
    for (const room of this.opened.values()) void quietly(room.catchUp.run());
  }

  flushReadPositions(): void {
    for (const room of this.opened.values()) room.readPosition.flush();
  }

  receive(event: RoomEvent): void {
    const { roomId } = event.payload;
    const departure = this.departureIn(event);
    if (departure) return this.drop(roomId, departure === 'left' ? null : departure);
    const room = this.opened.get(roomId);
    room?.receive(event);
    this.list.receive(event);
    const loaded = room?.copy?.timeline.messages.length ?? 0;
    if (loaded >= 2 * KEPT_OFF_SCREEN && !this.hooks.isWatched(roomId)) {
      room?.change((copy) => trimmed(copy, KEPT_OFF_SCREEN));
    }
  }

  /** Takes the answer to creating or joining a room. */
  enter(state: RoomState): string {
    this.list.enter(state);
    this.open(state.room.id).enter(state);
    return state.room.id;
  }

  /** Forgets the room, with no notice, once `request` has taken me out of it. */
  async leave(roomId: string, request: Promise<void>): Promise<void> {
    this.leaving.add(roomId);
    await request.finally(() => this.leaving.delete(roomId));
    this.drop(roomId, null);
  }

  acceptMessage(message: Message): void {
    this.opened.get(message.roomId)?.showEarly(message);
    this.context.update((state) => withoutUnsent(state, [message]));
    this.expect(message.roomId, message.version);
  }

  acceptRoom(answer: RoomAnswer): void {
    const { room } = answer;
    this.opened.get(room.id)?.change((copy) => withRoomAnswer(copy, answer));
    this.context.update((state) => withListedRoom(state, room));
    this.expect(room.id, room.version);
  }

  /** The server has reached this version; fetches whatever its events don't bring shortly. */
  private expect(roomId: string, version: number): void {
    const findLagging = () => {
      const room = this.opened.get(roomId);
      const listed = summaryOf(this.context.state, roomId);
      return [
        ...(room?.copy && room.copy.version < version ? [room.catchUp] : []),
        ...((listed?.version ?? 0) < version ? [this.list.refresh] : []),
      ];
    };
    if (findLagging().length === 0) return;
    this.context.after(EVENT_GRACE_MS, () => findLagging().forEach((errand) => errand.request()));
  }

  /** Whether the event ends my part in its room. One from before I joined again doesn't. */
  private departureIn({ name, payload }: RoomEvent): 'deleted' | 'removed' | 'left' | null {
    if (name === 'room:deleted') return 'deleted';
    if (name !== 'participant:changed' || payload.participant.state === 'active') return null;
    const { state } = this.context;
    const known = [state.rooms[payload.roomId], summaryOf(state, payload.roomId)];
    const isMine = known.some((room) => room?.me === payload.participant.id);
    const isNews = known.every((room) => (room?.version ?? 0) < payload.version);
    return isMine && isNews ? payload.participant.state : null;
  }

  private drop(roomId: string, cause: Departure['cause'] | null): void {
    this.opened.get(roomId)?.close();
    this.opened.delete(roomId);
    const unasked = this.leaving.has(roomId) ? null : cause;
    this.context.update((state) => withoutRoom(state, roomId, unasked));
    this.list.recheck(roomId);
    void this.cache.forget(roomId);
  }

  private unloadSurplus(): void {
    for (const [roomId, room] of this.opened) {
      if (this.opened.size <= MOST_OPEN_ROOMS) return;
      if (this.hooks.isWatched(roomId)) continue;
      room.close();
      this.opened.delete(roomId);
      this.context.update((state) => ({ ...state, rooms: withoutKey(state.rooms, roomId) }));
    }
  }
}
