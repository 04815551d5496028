/** What the sync code needs from a phone or a browser. */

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
