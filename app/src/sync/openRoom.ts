import type { Message, RoomEvent, RoomState } from '@meeting/core';
import { hasCode } from '@/api/errors';
import type { SyncContext } from './context';
import { Pager } from './pager';
import { ReadPosition } from './readPosition';
import {
  catchUpAnchor,
  withCatchUp,
  withEarlyMessages,
  withEvent,
  withSnapshot,
} from './reducers/copy';
import { withCopy } from './reducers/rooms';
import { acrossReconnects, Errand } from './retry';
import type { RoomCopy } from './state';

/** Past this the oldest held events are let go, and the gap that leaves brings a catch-up. */
const MOST_HELD = 500;

interface RoomHooks {
  readCached(): Promise<RoomCopy | null>;
  onCaughtUp(version: number): void;
  onStartedOver(): void;
  onMissing(): void;
}

/** Keeps one room's copy in step: events in order, and a catch-up wherever they fall short. */
export class OpenRoom {
  readonly catchUp: Errand;
  readonly pager: Pager;
  readonly readPosition: ReadPosition;
  private held: RoomEvent[] = [];
  private isFetching = false;
  private hasCaughtUp = false;
  private isClosed = false;
  private entries = 0;

  constructor(
    private readonly context: SyncContext,
    readonly id: string,
    private readonly hooks: RoomHooks,
  ) {
    this.catchUp = new Errand(context, () => this.fetch());
    this.pager = new Pager(context, this);
    this.readPosition = new ReadPosition(context, this);
  }

  get copy(): RoomCopy | undefined {
    return this.isClosed ? undefined : this.context.state.rooms[this.id];
  }

  /** Asks the server only if events aren't already keeping the copy right. */
  async load(): Promise<void> {
    if (!this.hasCaughtUp || this.context.state.connection !== 'online') await this.catchUp.run();
  }

  /** Answers that are still on their way change nothing after this. */
  close(): void {
    this.isClosed = true;
  }

  change(reduce: (copy: RoomCopy) => RoomCopy, arrived: readonly Message[] = []): void {
    const { copy } = this;
    if (copy) this.commit(reduce(copy), arrived);
  }

  receive(event: RoomEvent): void {
    this.held.push(event);
    if (this.held.length > MOST_HELD) this.held.shift();
    if (!this.isFetching && !this.applyHeld()) this.catchUp.request();
  }

  showEarly(message: Message): void {
    this.change((copy) => withEarlyMessages(copy, [message]), [message]);
  }

  /** Takes the answer to creating or joining the room. */
  enter(state: RoomState): void {
    this.entries += 1;
    if (this.copy) this.catchUp.request();
    else this.replace(state);
  }

  private commit(copy: RoomCopy, arrived: readonly Message[]): void {
    if (this.isClosed) return;
    this.pager.notice(arrived);
    this.context.update((state) => withCopy(state, copy, arrived));
  }

  private replace(state: RoomState, known?: RoomCopy): void {
    this.pager.restart();
    this.commit(withSnapshot(known, state), state.messages);
  }

  /** False if a gap keeps some events waiting. */
  private applyHeld(): boolean {
    const events = this.held.sort((one, other) => one.payload.version - other.payload.version);
    this.held = [];
    for (const event of events) {
      const { payload } = event;
      const { copy } = this;
      if (!copy || payload.version > copy.version + 1) this.held.push(event);
      else if (payload.version > copy.version) {
        this.commit(withEvent(copy, event), 'message' in payload ? [payload.message] : []);
      }
    }
    return this.held.length === 0;
  }

  private async fetch(): Promise<void> {
    if (this.isClosed) return;
    const { entries } = this;
    this.isFetching = true;
    this.hasCaughtUp = false;
    try {
      if (!this.copy) await this.restore();
      await this.fetchMissed();
      this.hasCaughtUp = true;
    } catch (error) {
      // A refusal from before I joined says nothing about now.
      const isCurrent = !this.isClosed && entries === this.entries;
      if (isCurrent && hasCode(error, 'not_found')) this.hooks.onMissing();
      throw error;
    } finally {
      this.isFetching = false;
      this.applyHeld();
    }
    if (this.held.length > 0) this.catchUp.request();
  }

  private async restore(): Promise<void> {
    const cached = await this.hooks.readCached();
    if (cached && !this.copy) this.commit(cached, cached.timeline.messages);
  }

  private ask(after?: string): Promise<RoomState> {
    return acrossReconnects(this.context, () => this.context.api.fetchRoom(this.id, after));
  }

  private async fetchMissed(): Promise<void> {
    const anchor = catchUpAnchor(this.copy);
    const state = await this.ask(anchor);
    if (this.isClosed) return;
    if (this.copy && state.room.version < this.copy.version) return this.startOver();
    if (anchor === undefined || state.reset) this.replace(state, this.copy);
    else this.change((copy) => withCatchUp(copy, state), state.messages);
    this.readPosition.reconcile(state.readSeq);
    this.hooks.onCaughtUp(state.room.version);
  }

  /** A server that is behind the copy was restored from a backup, and will reuse its versions. */
  private async startOver(): Promise<void> {
    this.held = [];
    this.replace(await this.ask());
    this.hooks.onStartedOver();
  }
}
