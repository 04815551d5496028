import type { KeyValueStorage } from '@/platform/deviceTypes';

type WriteListener = (key: string) => void;

/** One device's storage. As in a browser, it has a quota, and tabs hear each other's writes. */
export class DeviceStorage {
  readonly items: Map<string, string>;
  quota = Infinity;
  writes = 0;
  private readonly tabs = new Set<Set<WriteListener>>();

  constructor(items: Record<string, string> = {}) {
    this.items = new Map(Object.entries(items));
  }

  /** Every key and value, for searching. */
  get text() {
    return [...this.items].flat().join('');
  }

  openTab() {
    const listeners = new Set<WriteListener>();
    this.tabs.add(listeners);
    const write = async (key: string, value?: string) => {
      const old = this.items.get(key);
      if (!this.tabs.has(listeners) || old === value) return;
      const growth = (value?.length ?? 0) - (old?.length ?? 0);
      if (growth > 0 && this.text.length + growth > this.quota) throw new Error('Quota exceeded');
      this.writes += 1;
      if (value === undefined) this.items.delete(key);
      else this.items.set(key, value);
      for (const tab of this.tabs) {
        if (tab !== listeners) setImmediate(() => tab.forEach((listener) => listener(key)));
      }
    };
    const storage: KeyValueStorage = {
      getItem: async (key) => this.items.get(key) ?? null,
      getAllKeys: async () => [...this.items.keys()],
      setItem: write,
      removeItem: (key) => write(key),
    };
    return {
      storage,
      onOtherTabWrite(listener: WriteListener) {
        listeners.add(listener);
        return () => void listeners.delete(listener);
      },
      close: () => {
        listeners.clear();
        this.tabs.delete(listeners);
      },
    };
  }
}
