import type { Message, RoomEvent, RoomState, RoomSummary } from '@meeting/core';
import type { SyncContext } from './context';
import { quietly } from './quietly';
import {
  countsAsUnread,
  countUnread,
  summaryOf,
  withBlock,
  withEnteredRoom,
  withList,
  withListEvent,
  withReadPosition,
} from './reducers/summaries';
import { acrossReconnects, Errand } from './retry';

export type ArrivalListener = (message: Message, room: RoomSummary) => void;

interface ListHooks {
  onMissing(roomId: string): void;
  onFetched(): void;
  onArrival: ArrivalListener;
}

/** What happened while a request for the list was on its way, which its answer may not know. */
interface Meanwhile {
  events: RoomEvent[];
  enteredOrLeft: Set<string>;
}

/** Only the server knows whether a changed message was unread, or a newcomer is someone I block. */
function needsServer({ name, payload }: RoomEvent, { me }: RoomSummary): boolean {
  if (name !== 'participant:changed') return name === 'message:changed';
  const { id, kind, state } = payload.participant;
  return kind === 'human' && state === 'active' && id !== me;
}

/** Keeps the Rooms list ordered and counted: from events where it can, else from the server. */
export class RoomsList {
  readonly refresh: Errand;
  private meanwhile: Meanwhile | null = null;
  private readonly announcedSeq = new Map<string, number>();

  constructor(
    private readonly context: SyncContext,
    private readonly hooks: ListHooks,
  ) {
    this.refresh = new Errand(context, () => this.fetch());
  }

  receive(event: RoomEvent): void {
    const { roomId, version } = event.payload;
    const summary = summaryOf(this.context.state, roomId);
    this.meanwhile?.events.push(event);
    if (!summary || version > summary.version) {
      this.context.update((state) => withListEvent(state, event));
      if (summary?.version !== version - 1 || needsServer(event, summary)) this.refresh.request();
    }
    if (event.name === 'message:new') void this.announce(event.payload.message);
  }

  receiveRead(roomId: string, readSeq: number, unreadCount: number): void {
    this.context.update((state) => withReadPosition(state, roomId, readSeq, unreadCount));
    if (!this.meanwhile) return;
    const { state } = this.context;
    const summary = summaryOf(state, roomId);
    if (!summary || countUnread(summary, state.rooms[roomId]) === null) this.refresh.request();
  }

  async setBlocked(participantId: string, blocked: boolean): Promise<void> {
    await this.context.api.setBlocked(participantId, blocked);
    this.context.update((state) => withBlock(state, participantId, blocked));
    await quietly(this.refresh.run());
  }

  enter(room: RoomState): void {
    this.context.update((state) => withEnteredRoom(state, room));
    this.recheck(room.room.id);
  }

  /** I entered or left this room, so an answer already on its way has no say about it. */
  recheck(roomId: string): void {
    this.meanwhile?.enteredOrLeft.add(roomId);
    this.refresh.request();
  }

  private async fetch(): Promise<void> {
    const { context } = this;
    const { summaries, rooms, drafts } = context.state;
    const knownBefore = [...(summaries ?? []).map(({ id }) => id), ...Object.keys(rooms)];
    const announcedBefore = new Map(this.announcedSeq);
    const { events, enteredOrLeft } = (this.meanwhile = { events: [], enteredOrLeft: new Set() });
    const asking = acrossReconnects(context, () => context.api.listRooms());
    const answer = await asking.finally(() => (this.meanwhile = null));
    if (context.closed) return;

    const isUndecided = ({ id }: RoomSummary) => enteredOrLeft.has(id);
    const listed = [
      ...(context.state.summaries ?? []).filter(isUndecided),
      ...answer.filter((summary) => !isUndecided(summary)),
    ];
    const kept = new Set([...listed.map(({ id }) => id), ...enteredOrLeft]);
    for (const roomId of new Set([...knownBefore, ...Object.keys(drafts)])) {
      if (!kept.has(roomId)) this.hooks.onMissing(roomId);
    }
    context.update((state) => events.reduce(withListEvent, withList(state, listed)));
    // A server that was restored from a backup numbers its messages again from there.
    for (const { id, version } of answer) {
      if (version < (announcedBefore.get(id) ?? 0)) this.announcedSeq.delete(id);
    }
    this.hooks.onFetched();
  }

  /** Waits for a refresh under way, which may show the author to be someone I block. */
  private async announce(message: Message): Promise<void> {
    if (message.seq <= (this.announcedSeq.get(message.roomId) ?? 0)) return;
    this.announcedSeq.set(message.roomId, message.seq);
    await this.refresh.settled();
    const summary = summaryOf(this.context.state, message.roomId);
    if (summary && !this.context.closed && countsAsUnread(message, summary)) {
      this.hooks.onArrival(message, summary);
    }
  }
}
