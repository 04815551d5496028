import { randomUUID } from 'node:crypto';
import type { Redis } from 'ioredis';
import { LRUCache } from 'lru-cache';

export interface Windows {
  /** Records a use and answers 0, or answers the milliseconds until one would be admitted. */
  admit(key: string, most: number, ms: number): number | Promise<number>;
  forgetLatest(key: string): void | Promise<void>;
}

export class LocalWindows implements Windows {
  // With `max`, the cache would take all of its memory at the start.
  private readonly uses = new LRUCache<string, number[]>({
    maxSize: 100_000,
    sizeCalculation: () => 1,
  });

  admit(key: string, most: number, ms: number): number {
    const now = Date.now();
    let times = this.uses.get(key);
    if (!times) this.uses.set(key, (times = []));
    const wait = (times.at(-most) ?? -Infinity) + ms - now;
    if (wait > 0) return wait;
    // Dropping half at a time keeps the cost of a use constant.
    const half = times.length >> 1;
    if ((times[half] ?? now) <= now - ms) times.splice(0, half + 1);
    times.push(now);
    return 0;
  }

  forgetLatest(key: string): void {
    this.uses.get(key)?.pop();
  }
}

// Redis's clock is the one that every server shares.
const ADMIT = `
local time = redis.call('TIME')
local now, ms = time[1] * 1000 + math.floor(time[2] / 1000), tonumber(ARGV[2])
redis.call('ZREMRANGEBYSCORE', KEYS[1], '-inf', now - ms)
local oldest = redis.call('ZRANGE', KEYS[1], -ARGV[1], -ARGV[1], 'WITHSCORES')[2]
if oldest then return oldest + ms - now end
redis.call('ZADD', KEYS[1], now, ARGV[3])
redis.call('PEXPIRE', KEYS[1], ms)
return 0`;

/** Counts for all servers together. While Redis is away, each counts for itself. */
export class SharedWindows implements Windows {
  private readonly alone = new LocalWindows();

  constructor(private readonly redis: Redis) {}

  admit(key: string, most: number, ms: number): Promise<number> {
    return this.redis
      .eval(ADMIT, 1, `limit:${key}`, most, ms, randomUUID())
      .then(Number, () => this.alone.admit(key, most, ms));
  }

  async forgetLatest(key: string): Promise<void> {
    await this.redis.zpopmax(`limit:${key}`).catch(() => this.alone.forgetLatest(key));
  }
}
