import type { AgendaItem, MarkedMessage, Outcome } from '@meeting/core';

/** As much of a marked message as counting needs. */
export interface OutcomeHead extends Pick<MarkedMessage, 'seq' | 'agendaItemId'> {
  outcome: Pick<Outcome, 'type' | 'done'>;
}

type Kind = OutcomeHead['outcome'];

const MATCHES = {
  decisions: ({ type }: Kind) => type === 'decision',
  actions: ({ type }: Kind) => type === 'action',
  open: ({ type, done }: Kind) => type === 'action' && !done,
};

export type OutcomeFilter = keyof typeof MATCHES;

export const OUTCOME_FILTERS = Object.keys(MATCHES) as OutcomeFilter[];

export const filterOutcomes = <Marked extends OutcomeHead>(
  marked: Marked[],
  filter: OutcomeFilter,
): Marked[] => marked.filter(({ outcome }) => MATCHES[filter](outcome));

export const outcomesUnder = <Marked extends OutcomeHead>(
  marked: Marked[],
  item: AgendaItem,
): Marked[] => marked.filter(({ agendaItemId }) => agendaItemId === item.id);

interface AgendaGroup {
  /** Null for messages whose item was deleted. */
  item: AgendaItem | null;
  messages: MarkedMessage[];
}

export function groupByAgenda(marked: MarkedMessage[], agenda: AgendaItem[]): AgendaGroup[] {
  const strays = marked.filter(({ agendaItemId }) => !agenda.some(({ id }) => id === agendaItemId));
  return [
    ...agenda.map((item) => ({ item, messages: outcomesUnder(marked, item) })),
    { item: null, messages: strays },
  ].filter(({ messages }) => messages.length > 0);
}

const NO_DUE_DATE = '9999-99-99';

/** Soonest first, and those with no date last. */
function sortByDueDate(actions: MarkedMessage[]): MarkedMessage[] {
  const due = ({ outcome }: MarkedMessage): string => outcome.dueDate ?? NO_DUE_DATE;
  return [...actions].sort((a, b) => due(a).localeCompare(due(b)));
}

/** Each assignee's actions by due date. Whoever is due soonest comes first. */
export function groupByAssignee(actions: MarkedMessage[]): [string | null, MarkedMessage[]][] {
  const sorted = sortByDueDate(actions);
  const assigneeOf = ({ outcome }: MarkedMessage): string | null => outcome.assigneeParticipantId;
  return [...new Set(sorted.map(assigneeOf))].map((id) => [
    id,
    sorted.filter((action) => assigneeOf(action) === id),
  ]);
}

export const isOverdue = ({ dueDate, done }: Outcome, today: string): boolean =>
  !done && dueDate !== null && dueDate < today;
