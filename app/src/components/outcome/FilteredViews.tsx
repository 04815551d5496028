import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { InViewContext, useInView } from '@/hooks/useInView';
import { useRoom } from '@/hooks/useRoom';
import { OUTCOME_FILTERS, filterOutcomes, type OutcomeFilter } from '@/utils/outcomes';
import { FilteredList } from './FilteredList';

/** Fewer rows than this are quick to mount, and leave no place to keep. */
const SCREENFUL = 5;
/** The lists take turns after the timeline, so that none holds up input for long. */
const FIRST_TURN_MS = 150;
const TURN_MS = 80;

function Layer({ shown, children }: { shown: boolean; children: ReactNode }): ReactNode {
  const isInView = useInView(useIsFocused() && shown);
  return (
    <View aria-hidden={!shown} style={[StyleSheet.absoluteFill, !shown && styles.unseen]}>
      <InViewContext value={isInView}>{children}</InViewContext>
    </View>
  );
}

function ListLayer({ filter, shown }: { filter: OutcomeFilter; shown: boolean }): ReactNode {
  const marked = useRoom((copy) => copy.marked);
  const isLong = filterOutcomes(marked, filter).length >= SCREENFUL;
  const [hadTurn, setHadTurn] = useState(false);
  useEffect(() => {
    const delayMs = FIRST_TURN_MS + TURN_MS * OUTCOME_FILTERS.indexOf(filter);
    let timer: ReturnType<typeof setTimeout> | undefined;
    // Counted from the room's first frame, however long a slow device takes to reach it.
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => setHadTurn(true), delayMs);
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [filter]);

  if (!shown && !(isLong && hadTurn)) return null;
  return (
    <Layer shown={shown}>
      <FilteredList filter={filter} shown={shown} />
    </Layer>
  );
}

interface Props {
  /** Undefined is All. */
  filter: OutcomeFilter | undefined;
  /** The timeline. */
  children: ReactNode;
}

/**
 * The timeline and every long list stay laid out, one over the other. A switch then mounts no row,
 * and each comes back at my place.
 */
export function FilteredViews({ filter, children }: Props): ReactNode {
  return (
    <View style={styles.views}>
      <Layer shown={filter === undefined}>{children}</Layer>
      {OUTCOME_FILTERS.map((each) => (
        <ListLayer key={each} filter={each} shown={each === filter} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  views: { flex: 1 },
  unseen: { opacity: 0, pointerEvents: 'none', visibility: 'hidden' },
});
