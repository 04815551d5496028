import { LIMITS, findTextProblem, type AgendaItem, type AgendaItemInput } from '@meeting/core';

/** An agenda item as it is being typed. */
export interface AgendaDraftItem {
  key: string;
  id?: string;
  title: string;
  minutes: string;
}

export const toDraftItem = ({ id, title, durationMin }: AgendaItem): AgendaDraftItem => ({
  key: id,
  id,
  title,
  minutes: String(durationMin ?? ''),
});

/** Null for an empty field, and NaN for anything that is no allowed duration. */
export function readMinutes(typed: string): number | null {
  const text = typed.normalize('NFKC').trim();
  if (text === '') return null;
  const minutes = Number(/^(\d+)\s*(?:m|mins?|minutes?|分钟?)?$/i.exec(text)?.[1]);
  return minutes >= 1 && minutes <= LIMITS.durationMin ? minutes : NaN;
}

/** Leaves out new rows that were never filled in, but always keeps one. */
export function filledItems(items: AgendaDraftItem[]): AgendaDraftItem[] {
  const filled = items.filter(({ id, title, minutes }) => id ?? (title + minutes).trim());
  return filled.length > 0 ? filled : items.slice(0, 1);
}

export const isSoundItem = ({ title, minutes }: AgendaDraftItem): boolean =>
  findTextProblem('agendaTitle', title) === null && !Number.isNaN(readMinutes(minutes));

export const toItemInput = ({ id, title, minutes }: AgendaDraftItem): AgendaItemInput => ({
  id,
  title,
  durationMin: readMinutes(minutes),
});
