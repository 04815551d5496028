import { filterOutcomes, type OutcomeFilter, type OutcomeHead } from '@/utils/outcomes';
import { useRoom } from './useRoom';

/** Every outcome of the room, for counting. Offline, some may be too old to list. */
export function useOutcomeHeads(): OutcomeHead[] {
  const marked = useRoom((copy) => copy.marked);
  const omitted = useRoom((copy) => copy.omitted);
  return omitted ? [...omitted, ...marked] : marked;
}

interface OutcomeCount {
  /** How many the room has, as text. */
  total: string;
  /** How many of them this device can list. */
  listed: number;
  isWhole: boolean;
  isNone: boolean;
}

/** With no filter, counts them all. */
export function useOutcomeCount(filter?: OutcomeFilter): OutcomeCount {
  const count = (heads: OutcomeHead[]): number =>
    (filter ? filterOutcomes(heads, filter) : heads).length;
  const total = count(useOutcomeHeads());
  const listed = count(useRoom((copy) => copy.marked));
  const partial = useRoom((copy) => copy.partial);
  const isWhole = listed === total && !partial;
  return {
    total: `${total}${partial ? '+' : ''}`,
    listed,
    isWhole,
    isNone: isWhole && total === 0,
  };
}
