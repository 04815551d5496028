import type { SyncContext } from '../context';
import { quietly } from '../quietly';
import { summaryOf } from '../reducers/summaries';
import { Errand } from '../retry';
import type { RoomCopy } from '../state';
import { Timer } from '../timer';
import { CACHE_CAPS, encodeRoom, isWholeCopy, isWholeList, ROOM_FORMATS } from './cacheRecords';
import { keysUnder, roomsListKey, shelfKey, wipeRooms } from './keys';
import { encodeRecord, readRecord } from './records';

const WRITE_DELAY_MS = 1000;
/** Large entries are written less often, so that caching a busy room takes a steady, small share. */
const CHARACTERS_PER_MS = 100;

/** Keeps the Rooms list and the opened rooms on the device. Losing any of it loses nothing. */
export class Cache {
  private readonly changedRooms = new Set<string>();
  private hasListChanged = false;
  private lastWriteSize = 0;
  private hasSwept = false;
  private readonly sizes = new Map<string, number>();
  private readonly write: Errand;
  private readonly delay: Timer;

  constructor(private readonly context: SyncContext) {
    this.write = new Errand(context, () => this.writeChanges());
    this.delay = new Timer(context, () => void this.flush());
    context.store.subscribe(({ summaries, rooms }, before) => {
      if (summaries === before.summaries && rooms === before.rooms) return;
      this.hasListChanged ||= summaries !== before.summaries;
      for (const [roomId, copy] of Object.entries(rooms)) {
        if (copy !== before.rooms[roomId]) this.changedRooms.add(roomId);
      }
      this.delay.setOnce(Math.max(WRITE_DELAY_MS, this.lastWriteSize / CHARACTERS_PER_MS));
    });
  }

  async restoreList(): Promise<void> {
    const { storage, userId } = this.context;
    const summaries = await readRecord(storage, roomsListKey(userId), isWholeList);
    this.context.update((state) => ({ ...state, summaries: state.summaries ?? summaries }));
  }

  readRoom(roomId: string): Promise<RoomCopy | null> {
    return readRecord(this.context.storage, this.keyOf(roomId), isWholeCopy, ROOM_FORMATS);
  }

  flush(): Promise<void> {
    this.delay.clear();
    return quietly(this.write.run());
  }

  /** Removes everything that the device keeps about a room. */
  async forget(roomId: string): Promise<void> {
    await Promise.all([this.wipe((stored) => stored === roomId), this.flush()]);
  }

  /** Once per start, forgets the rooms that went away unseen and that the cached list never had. */
  async sweep(): Promise<void> {
    if (this.hasSwept) return;
    this.hasSwept = true;
    const { context } = this;
    await this.wipe((id) => !summaryOf(context.state, id) && !context.state.rooms[id]);
  }

  /** Frees all the space that the cache takes. */
  async evict(): Promise<void> {
    const { storage, userId } = this.context;
    const keys = [roomsListKey(userId), ...(await keysUnder(storage, this.keyOf('')))];
    await Promise.all(keys.map((key) => storage.removeItem(key)));
  }

  private keyOf(roomId: string): string {
    return shelfKey(this.context.userId, 'cache', roomId);
  }

  private wipe(isGone: (roomId: string) => boolean): Promise<void> {
    return quietly(wipeRooms(this.context.storage, this.context.userId, isGone));
  }

  private async writeChanges(): Promise<void> {
    const { storage, userId, state } = this.context;
    if (this.hasListChanged && state.summaries) {
      this.hasListChanged = false;
      const listed = state.summaries.slice(0, CACHE_CAPS.listedRooms);
      await quietly(storage.setItem(roomsListKey(userId), encodeRecord(listed)));
    }
    const roomIds = [...this.changedRooms];
    this.changedRooms.clear();
    for (const roomId of roomIds) await quietly(this.writeRoom(roomId));
  }

  private async writeRoom(roomId: string): Promise<void> {
    const { context } = this;
    const copy = context.state.rooms[roomId];
    if (!copy) return;
    const key = this.keyOf(roomId);
    const record = encodeRoom(copy);
    await this.makeSpace(key, record.length);
    // The room may have gone in the meantime, and must not come back.
    if (!context.state.rooms[roomId]) return;
    await context.storage.setItem(key, record);
    this.sizes.set(key, record.length);
    this.lastWriteSize = record.length;
  }

  /** Evicts the rooms with the oldest activity until `size` more characters fit under the cap. */
  private async makeSpace(forKey: string, size: number): Promise<void> {
    const { storage, state } = this.context;
    const ranks = new Map(state.summaries?.map(({ id }, rank) => [this.keyOf(id), rank]));
    const rankOf = (key: string) => ranks.get(key) ?? ranks.size;
    const others = (await keysUnder(storage, this.keyOf(''))).filter((key) => key !== forKey);
    let total = size;
    for (const key of others.sort((one, other) => rankOf(one) - rankOf(other))) {
      const taken = this.sizes.get(key) ?? (await this.measure(key));
      if (total + taken <= CACHE_CAPS.allRooms) total += taken;
      else await storage.removeItem(key);
    }
  }

  /** An entry that can't be read counts as too large, so that it is evicted. */
  private async measure(key: string): Promise<number> {
    const size = await this.context.storage.getItem(key).then(
      (record) => record?.length ?? 0,
      () => Infinity,
    );
    this.sizes.set(key, size);
    return size;
  }
}
