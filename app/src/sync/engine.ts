import { ROOM_EVENT_NAMES, type MyChange, type RoomEvent } from '@meeting/core';
import type { Api } from '@/api/client';
import type { RealtimeSocket } from '@/api/socket';
import type { Device, DeviceSignal } from '@/platform/deviceTypes';
import type { Clock } from './clock';
import { Connection } from './connection';
import { SyncContext } from './context';
import { Outbox } from './outbox';
import { Presence } from './presence';
import { quietly } from './quietly';
import { summaryOf } from './reducers/summaries';
import { Rooms } from './rooms';
import type { ArrivalListener } from './roomsList';
import { Cache } from './storage/cache';
import { Drafts } from './storage/drafts';
import { Keeper } from './storage/keeper';
import { StoredQueue } from './storage/storedQueue';

/** The tab that queued a message gets this long to send it before the others try. */
const OWN_TAB_FIRST_MS = 2000;

export interface EngineOptions {
  userId: string;
  api: Api;
  device: Device;
  clock: Clock;
  randomId(): string;
  openSocket(): RealtimeSocket;
  onArrival: ArrivalListener;
  onProfileChanged(): void;
  onUnauthorized(): void;
}

/** Wires the parts together, for one user from sign-in to sign-out. */
export class Engine {
  readonly context: SyncContext;
  readonly rooms: Rooms;
  readonly presence: Presence;
  readonly drafts: Drafts;
  /** Resolves when what the device had stored is in the state. */
  readonly restored: Promise<unknown>;
  private readonly cache: Cache;
  private readonly outbox: Outbox;
  private readonly connection: Connection;
  private readonly stopListening: (() => void)[];

  constructor(private readonly options: EngineOptions) {
    const { userId, api, device, clock, onArrival, onUnauthorized } = options;
    const context = (this.context = new SyncContext(userId, api, device.storage, clock));
    this.cache = new Cache(context);
    const keeper = new Keeper(context.storage, this.cache);
    this.drafts = new Drafts(context, keeper);
    this.rooms = new Rooms(context, this.cache, {
      isWatched: (roomId) => this.presence.isWatched(roomId),
      onArrival,
    });
    const queue = new StoredQueue(context, keeper, {
      onQueuedElsewhere: (id) => context.after(OWN_TAB_FIRST_MS, () => this.outbox.resume(id)),
      onSentElsewhere: (id) => quietly(this.rooms.find(id)?.catchUp.run() ?? Promise.resolve()),
    });
    this.outbox = new Outbox(context, {
      isDue: (localId) => queue.isDue(localId),
      onSent: (message) => this.rooms.acceptMessage(message),
      onFailed: ({ code }) => {
        if (code === 'offline') this.presence.beat();
        if (code === 'not_found') this.rooms.list.refresh.request();
      },
    });
    this.connection = new Connection(context, {
      openSocket: () => this.listenTo(options.openSocket()),
      onConnected: () => this.resync(),
      onLost: () => this.presence.beat(),
      onUnauthorized,
    });
    this.presence = new Presence(context, this.connection, {
      isForeground: () => device.isForeground(),
      onHeartbeat: (roomId, version) => this.checkVersion(roomId, version),
    });
    this.stopListening = [
      device.onSignal((signal) => void this.restored.then(() => this.takeSignal(signal))),
      device.onOtherTabWrite((key) => void queue.takeOtherTabWrite(key ?? '')),
    ];
    // The list comes last: once it shows, so do the drafts and the queue.
    this.restored = Promise.all([quietly(queue.restore()), quietly(this.drafts.restore())]).then(
      () => this.cache.restoreList(),
    );
    void this.restored.then(() => {
      this.connection.connect();
      this.outbox.start();
      this.rooms.list.refresh.request();
    });
  }

  send(roomId: string, body: string): void {
    this.outbox.queue(this.options.randomId(), roomId, body);
    this.drafts.save(roomId, '');
  }

  /** For good. Only the drafts are written first, since the cache may be about to be wiped. */
  stop(): void {
    this.drafts.flush();
    this.context.close();
    this.connection.hangUp();
    this.stopListening.forEach((stop) => stop());
  }

  private listenTo(socket: RealtimeSocket): RealtimeSocket {
    for (const name of ROOM_EVENT_NAMES) {
      socket.on(name, (payload: RoomEvent['payload']) => {
        const event = { name, payload } as RoomEvent;
        this.rooms.receive(event);
        if (event.name === 'message:new') {
          this.presence.endTyping(event.payload.message.participantId);
        }
      });
    }
    socket.on('me:changed', (change) => this.takeMyChange(change));
    socket.on('presence:changed', (news) => this.presence.showPresent(news.roomId, news.present));
    socket.on('typing', (news) => this.presence.showTyping(news.roomId, news.participantId));
    return socket;
  }

  private resync(): void {
    this.presence.beat();
    this.outbox.sendNow();
    this.rooms.catchUpAll();
  }

  private takeSignal(signal: DeviceSignal): void {
    if (signal === 'offline') {
      this.connection.lose();
    } else if (signal === 'background') {
      this.presence.beat();
      this.drafts.flush();
      this.rooms.flushReadPositions();
      void this.cache.flush();
    } else if (this.connection.socket) {
      this.resync();
    } else {
      this.connection.connect();
    }
  }

  private takeMyChange(news: MyChange): void {
    const { list } = this.rooms;
    if (news.change === 'read') list.receiveRead(news.roomId, news.readSeq, news.unreadCount);
    if (news.change === 'blocks') list.refresh.request();
    if (news.change === 'profile') this.options.onProfileChanged();
  }

  private checkVersion(roomId: string, version: number | null): void {
    const { state } = this.context;
    const copy = state.rooms[roomId];
    if (version === null) {
      // The list has the last word, since it can tell a refusal from before I joined again.
      if (copy ?? summaryOf(state, roomId)) this.rooms.list.refresh.request();
    } else if (!copy || copy.version < version) {
      const { catchUp } = this.rooms.open(roomId);
      if (!catchUp.isRunning) catchUp.request();
    }
  }
}
