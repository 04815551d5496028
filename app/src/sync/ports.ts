/** What the sync code needs from the world, so that it runs the same in an app and in a test. */

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export type DeviceSignal = 'foreground' | 'background' | 'online' | 'offline';

export interface Device {
  storage: KeyValueStorage;
  isForeground(): boolean;
  onSignal(listener: (signal: DeviceSignal) => void): () => void;
  /** The key is null when the whole storage was cleared. */
  onOtherTabWrite(listener: (key: string | null) => void): () => void;
}

export interface Clock {
  now(): number;
  /** Returns a function that cancels the timer. */
  after(delayMs: number, run: () => void): () => void;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(delayMs, run) {
    const timer = setTimeout(run, delayMs);
    return () => clearTimeout(timer);
  },
};
