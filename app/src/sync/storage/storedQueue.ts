import type { SyncContext } from '../context';
import { isDiscarded, withoutUnsent, withUnsent, type Unsent } from '../reducers/unsent';
import type { SyncState } from '../state';
import type { Keeper } from './keeper';
import { keysUnder, shelfKey } from './keys';
import { areStrings, readRecord } from './records';

interface QueueHooks {
  onQueuedElsewhere(roomId: string): void;
  /** Resolves when the room shows what another tab has sent. */
  onSentElsewhere(roomId: string): Promise<void>;
}

const isWhole = (entry: Unsent): boolean =>
  areStrings(entry.localId, entry.roomId, entry.body) &&
  (isDiscarded(entry) || !Number.isNaN(Date.parse(entry.createdAt) + entry.attempts));

/**
 * Mirrors the queue and the discard notices to storage and back. Each message has a key of its own,
 * so tabs can't overwrite each other, and each tab sees what the others queue.
 */
export class StoredQueue {
  private readonly prefix: string;
  private readonly stored = new Map<string, Unsent>();
  private readonly sentElsewhere = new Set<string>();

  constructor(
    private readonly context: SyncContext,
    private readonly keeper: Keeper,
    private readonly hooks: QueueHooks,
  ) {
    this.prefix = shelfKey(context.userId, 'unsent');
    context.store.subscribe(({ pending, discarded }, before) => {
      if (pending !== before.pending || discarded !== before.discarded) this.mirror(context.state);
    });
  }

  isDue(localId: string): boolean {
    return !this.sentElsewhere.has(localId);
  }

  async restore(): Promise<void> {
    const { storage } = this.context;
    for (const key of await keysUnder(storage, this.prefix)) {
      const entry = await readRecord(storage, key, isWhole);
      if (entry) this.adopt(entry);
    }
  }

  async takeOtherTabWrite(key: string): Promise<void> {
    if (!key.startsWith(this.prefix)) return;
    const entry = await readRecord(this.context.storage, key, isWhole);
    if (!entry) return this.release(key.slice(this.prefix.length));
    this.adopt(entry);
    this.hooks.onQueuedElsewhere(entry.roomId);
  }

  private adopt(entry: Unsent): void {
    const { localId, roomId } = entry;
    const timeline = this.context.state.rooms[roomId]?.timeline.messages;
    if (timeline?.some(({ id }) => id === localId)) {
      void this.keeper.remove(this.prefix + localId);
      return;
    }
    this.stored.set(localId, entry);
    this.context.update((state) => withUnsent(state, entry));
  }

  /** Another tab sent it or dismissed its notice. It stays on screen until its message is there. */
  private async release(localId: string): Promise<void> {
    const entry = this.stored.get(localId);
    if (entry && !isDiscarded(entry)) {
      this.sentElsewhere.add(localId);
      await this.hooks.onSentElsewhere(entry.roomId);
    }
    this.context.update((state) => withoutUnsent(state, [{ id: localId }]));
    this.sentElsewhere.delete(localId);
  }

  /** A count of attempts isn't written, since that could bring back a key that another tab removed. */
  private mirror({ pending, discarded }: SyncState): void {
    const current = new Map([...pending, ...discarded].map((entry) => [entry.localId, entry]));
    for (const [localId, entry] of current) {
      const known = this.stored.get(localId);
      if (known && isDiscarded(known) === isDiscarded(entry)) continue;
      this.stored.set(localId, entry);
      void this.keeper.keep(this.prefix + localId, entry);
    }
    for (const localId of this.stored.keys()) {
      if (current.has(localId)) continue;
      this.stored.delete(localId);
      void this.keeper.remove(this.prefix + localId);
    }
  }
}
