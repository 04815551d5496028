import type { Redis } from 'ioredis';
import { ApiError } from '../http/errors';
import { LocalWindows, SharedWindows, type Windows } from './windows';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;

const RATES = {
  agentMessages: { most: 30, ms: MINUTE, what: 'messages' },
  personMessages: { most: 300, ms: MINUTE, what: 'messages' },
  requests: { most: 1200, ms: MINUTE, what: 'requests' },
  codesForEmail: { most: 10, ms: HOUR, what: 'sign-in codes for this e-mail address' },
  codesForNetwork: { most: 300, ms: HOUR, what: 'sign-in codes from this network' },
  failedJoins: { most: 20, ms: HOUR, what: 'invalid invites' },
  pushes: { most: 1, ms: MINUTE, what: 'notifications' },
} as const;

export type Rate = keyof typeof RATES;

/** Rate limits over sliding windows: "30 a minute" holds for any 60 seconds. */
export class Limits {
  private readonly windows: Windows;

  constructor(
    private readonly factor: number,
    redis?: Redis,
  ) {
    this.windows = redis ? new SharedWindows(redis) : new LocalWindows();
  }

  /** Counts one use, or refuses it with a 429 and counts nothing. */
  async take(rate: Rate, key: string): Promise<void> {
    const waitMs = await this.admit(rate, key);
    if (waitMs === 0) return;
    const { ms, what } = RATES[rate];
    const seconds = Math.ceil(waitMs / 1000);
    const limit = `${this.most(rate)} ${ms === HOUR ? 'an hour' : 'a minute'}`;
    const message = `Too many ${what}: the limit is ${limit}. Try again in ${seconds} s.`;
    throw new ApiError('rate_limited', message, seconds);
  }

  async allows(rate: Rate, key: string): Promise<boolean> {
    return (await this.admit(rate, key)) === 0;
  }

  /** Forgets the latest use. */
  async giveBack(rate: Rate, key: string): Promise<void> {
    await this.windows.forgetLatest(`${rate}:${key}`);
  }

  private admit(rate: Rate, key: string): number | Promise<number> {
    return this.windows.admit(`${rate}:${key}`, this.most(rate), RATES[rate].ms);
  }

  private most(rate: Rate): number {
    return Math.ceil(RATES[rate].most * this.factor);
  }
}
