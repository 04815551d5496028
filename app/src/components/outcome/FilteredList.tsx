import { LegendList } from '@legendapp/list/react-native';
import type { AgendaItem, MarkedMessage } from '@meeting/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Hairline, Placeholder } from '@/components/controls';
import { MessageRow } from '@/components/message/MessageRow';
import { READING_LIST, ReadingColumn } from '@/components/room/ReadingColumn';
import { useAgendaHeading } from '@/hooks/useAgenda';
import { useOpenMessage } from '@/hooks/useOpenMessage';
import { useOutcomeCount } from '@/hooks/useOutcomes';
import { useRoom } from '@/hooks/useRoom';
import { filterOutcomes, groupByAgenda, type OutcomeFilter } from '@/utils/outcomes';
import { OUTCOME_LOOK } from './look';
import { OmittedNote } from './OmittedNote';

interface Entry {
  message: MarkedMessage;
  item: AgendaItem | null;
  startsGroup: boolean;
}

const isSameEntry = (a: Entry, b: Entry): boolean =>
  a.message === b.message && a.item === b.item && a.startsGroup === b.startsGroup;

interface Props {
  filter: OutcomeFilter;
  shown: boolean;
}

export function FilteredList({ filter, shown }: Props): ReactNode {
  const { t } = useTranslation();
  const marked = useRoom((copy) => copy.marked);
  const agenda = useRoom((copy) => copy.agenda);
  const { isNone } = useOutcomeCount(filter);
  const openMessage = useOpenMessage();
  const heading = useAgendaHeading();
  const [scrolled, setScrolled] = useState(false);

  const entries = groupByAgenda(filterOutcomes(marked, filter), agenda).flatMap(
    ({ item, messages }) =>
      messages.map((message, index): Entry => ({ message, item, startsGroup: index === 0 })),
  );

  if (isNone) {
    const { icon } = OUTCOME_LOOK[filter === 'decisions' ? 'decision' : 'action'];
    return (
      <Placeholder
        icon={icon}
        title={t(`filters.empty.${filter}`)}
        hint={t(`filters.emptyHint.${filter}`)}
      />
    );
  }
  return (
    <>
      <ReadingColumn>
        <OmittedNote filter={filter} />
      </ReadingColumn>
      <LegendList
        {...READING_LIST}
        estimatedItemSize={104}
        // A list that nobody has looked at has no place to keep, and opens at its top.
        maintainVisibleContentPosition={shown || scrolled}
        onUserScroll={() => setScrolled(true)}
        data={entries}
        keyExtractor={({ message }) => message.id}
        itemsAreEqual={isSameEntry}
        renderItem={({ item: { message, item, startsGroup } }) => (
          <ReadingColumn>
            {startsGroup && <Hairline label={heading(item)} />}
            <MessageRow message={message} onOpen={openMessage} />
          </ReadingColumn>
        )}
      />
    </>
  );
}
