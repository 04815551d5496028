import type { KeyValueStorage } from '@/platform/deviceTypes';

/** When a stored shape changes, write it under a higher format, and go on reading the older ones. */
export const encodeRecord = (data: unknown, format = 1): string => JSON.stringify({ format, data });

/** How the data of each known format becomes today's. */
export type Formats<Data> = Record<number, (stored: never) => Data>;

/** Null for a record that is missing, unreadable, of a later format, or not what `isWhole` expects. */
export async function readRecord<Data>(
  storage: KeyValueStorage,
  key: string,
  isWhole: (data: Data) => boolean,
  formats: Formats<Data> = { 1: (stored: Data) => stored },
): Promise<Data | null> {
  try {
    const text = await storage.getItem(key);
    if (text === null) return null;
    const record = JSON.parse(text) as { format: number; data: never };
    const data = formats[record.format]?.(record.data);
    return data !== undefined && isWhole(data) ? data : null;
  } catch {
    return null;
  }
}

export const areStrings = (...values: unknown[]): boolean =>
  values.every((value) => typeof value === 'string');
