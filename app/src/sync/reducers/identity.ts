import { shallow } from 'zustand/vanilla/shallow';

/** Screens compare by identity, so these return the old value whenever nothing changed. */

export function reuse<Value>(old: Value | undefined, next: Value): Value {
  return old !== undefined && shallow(old, next) ? old : next;
}

export function patch<Value extends object>(old: Value, changes: Partial<Value>): Value {
  const keys = Object.keys(changes) as (keyof Value)[];
  return keys.every((key) => old[key] === changes[key]) ? old : { ...old, ...changes };
}

export function reuseEach<Item extends { id: string }>(
  old: Item[] | undefined,
  next: Item[],
  choose: (known: Item, item: Item) => Item = reuse,
): Item[] {
  const byId = new Map(old?.map((item) => [item.id, item]));
  const chosen = next.map((item) => {
    const known = byId.get(item.id);
    return known ? choose(known, item) : item;
  });
  return reuseList(old, chosen);
}

export function reuseList<Item>(old: Item[] | undefined, next: Item[]): Item[] {
  return old?.length === next.length && old.every((item, at) => item === next[at]) ? old : next;
}

export function without<Item>(list: Item[], shouldGo: (item: Item) => boolean): Item[] {
  return list.some(shouldGo) ? list.filter((item) => !shouldGo(item)) : list;
}

export function withoutKey<Value>(record: Record<string, Value>, key: string): typeof record {
  if (!(key in record)) return record;
  return Object.fromEntries(Object.entries(record).filter(([other]) => other !== key));
}
