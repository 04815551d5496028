import { useIsFocused } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ComposerArea } from '@/components/composer/ComposerArea';
import { FilteredViews } from '@/components/outcome/FilteredViews';
import { FilterTabs } from '@/components/outcome/FilterTabs';
import { RoomHeader } from '@/components/room/RoomHeader';
import { RoomPane } from '@/components/room/RoomPane';
import { Timeline, type TimelineHandle } from '@/components/room/Timeline';
import type { Routes } from '@/config/routes';
import { useIsGathering } from '@/hooks/useIsGathering';
import { useLayout } from '@/hooks/useLayout';
import { AboveKeyboard } from '@/platform/keyboard';
import { OUTCOME_FILTERS, type OutcomeFilter } from '@/utils/outcomes';

export function RoomScreen({ route, navigation }: StackScreenProps<Routes, 'Room'>): ReactNode {
  const { hasSidebar, hasPane } = useLayout();
  const focused = useIsFocused();
  const gathering = useIsGathering();
  const timeline = useRef<TimelineHandle>(null);
  const targetId = route.params.message;
  // The address bar can hold anything.
  const filter = OUTCOME_FILTERS.find((known) => known === route.params.filter);
  const setFilter = (next: OutcomeFilter | undefined): void =>
    navigation.setParams({ filter: next });

  const toRooms = hasSidebar ? undefined : () => navigation.popToTop();
  const showSent = (): void => {
    if (filter) setFilter(undefined);
    timeline.current?.showLatest();
  };

  return (
    <View style={styles.screen}>
      <AboveKeyboard style={styles.talk}>
        <RoomHeader onBack={targetId ? () => navigation.pop() : toRooms} />
        <FilterTabs filter={filter} onChange={setFilter} />
        <FilteredViews filter={filter}>
          <Timeline ref={timeline} targetId={targetId} inView={focused && !filter} />
        </FilteredViews>
        <ComposerArea onSent={showSent} />
        {hasSidebar && gathering && !filter && <View style={styles.belowGreeting} />}
      </AboveKeyboard>
      {hasPane && <RoomPane onFilter={setFilter} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row' },
  belowGreeting: { flex: 0.4 },
  // As a window shrinks, the side panes go a frame late. A list with no width loses its place.
  talk: { flex: 1, minWidth: 240 },
});
