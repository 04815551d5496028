import type { SyncContext } from '../context';
import { withoutKey } from '../reducers/identity';
import { Timer } from '../timer';
import type { Keeper } from './keeper';
import { keysUnder, shelfKey } from './keys';
import { areStrings, readRecord } from './records';

const WRITE_DELAY_MS = 300;

/** What is typed in each room's composer and not yet sent. */
export class Drafts {
  private readonly prefix: string;
  private readonly changed = new Set<string>();
  private readonly delay: Timer;

  constructor(
    private readonly context: SyncContext,
    private readonly keeper: Keeper,
  ) {
    this.prefix = shelfKey(context.userId, 'draft');
    this.delay = new Timer(context, () => this.flush());
  }

  async restore(): Promise<void> {
    const { storage } = this.context;
    const stored: Record<string, string> = {};
    for (const key of await keysUnder(storage, this.prefix)) {
      const text = await readRecord<string>(storage, key, areStrings);
      if (text) stored[key.slice(this.prefix.length)] = text;
    }
    this.context.update((state) => ({ ...state, drafts: { ...stored, ...state.drafts } }));
  }

  save(roomId: string, text: string): void {
    if (text === (this.context.state.drafts[roomId] ?? '')) return;
    this.context.update((state) => ({
      ...state,
      drafts: text ? { ...state.drafts, [roomId]: text } : withoutKey(state.drafts, roomId),
    }));
    this.changed.add(roomId);
    // A sent text must not come back as a draft after a crash.
    if (text) this.delay.setOnce(WRITE_DELAY_MS);
    else this.flush();
  }

  flush(): void {
    if (this.context.closed) return;
    this.delay.clear();
    for (const roomId of this.changed) {
      const text = this.context.state.drafts[roomId];
      const key = this.prefix + roomId;
      void (text ? this.keeper.keep(key, text) : this.keeper.remove(key));
    }
    this.changed.clear();
  }
}
