import type { KeyValueStorage } from '@/platform/deviceTypes';
import { quietly } from '../quietly';
import type { Cache } from './cache';
import { encodeRecord } from './records';

/** Stores what exists nowhere else: the user's unsent text. The cache gives way to it. */
export class Keeper {
  private readonly latest = new Map<string, Promise<void>>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly cache: Cache,
  ) {}

  /** The write begins before this returns, so it outlives a tab that closes at once. */
  async keep(key: string, data: unknown): Promise<void> {
    const record = encodeRecord(data);
    const write = this.storage.setItem(key, record);
    this.latest.set(key, write);
    await write.catch(async () => {
      await quietly(this.cache.evict());
      if (this.latest.get(key) === write) await quietly(this.storage.setItem(key, record));
    });
    if (this.latest.get(key) === write) this.latest.delete(key);
  }

  remove(key: string): Promise<void> {
    this.latest.delete(key);
    return quietly(this.storage.removeItem(key));
  }
}
