import type { KeyValueStorage } from '@/platform/deviceTypes';

/** Raise it when a stored shape changes, and convert the older formats in `readRecord`. */
const FORMAT = 1;

export const encodeRecord = (data: unknown): string => JSON.stringify({ format: FORMAT, data });

/** Null for a record that is missing, unreadable, of a later format, or not what `isWhole` expects. */
export async function readRecord<Data>(
  storage: KeyValueStorage,
  key: string,
  isWhole: (data: Data) => boolean,
): Promise<Data | null> {
  try {
    const text = await storage.getItem(key);
    if (text === null) return null;
    const { format, data } = JSON.parse(text) as { format: number; data: Data };
    return format === FORMAT && isWhole(data) ? data : null;
  } catch {
    return null;
  }
}

export const areStrings = (...values: unknown[]): boolean =>
  values.every((value) => typeof value === 'string');
