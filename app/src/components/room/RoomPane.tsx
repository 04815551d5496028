import type { MarkedMessage, Participant } from '@meeting/core';
import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AgendaList } from '@/components/agenda/AgendaList';
import { Button, Column, Hint, Row, Section } from '@/components/controls';
import { OutcomeLine } from '@/components/outcome/OutcomeLine';
import { ParticipantName, usePresenceText } from '@/components/participants/ParticipantName';
import { useOpenMessage } from '@/hooks/useOpenMessage';
import { useOutcomeCount } from '@/hooks/useOutcomes';
import { useActiveParticipants, useRoom, useRoomId } from '@/hooks/useRoom';
import { SIZE, themedStyles } from '@/theme';
import { filterOutcomes, type OutcomeFilter } from '@/utils/outcomes';

/** The pane lists the newest outcomes; a filter has them all. */
const MOST_LISTED = 8;
const MOST_ATTENDEES = 20;

interface Props {
  onFilter: (filter: OutcomeFilter) => void;
}

function Outcomes({ filter, onFilter }: Props & { filter: OutcomeFilter }): ReactNode {
  const { t } = useTranslation();
  // A room's messages are drawn first, and the pane's lists a moment later.
  const marked = useDeferredValue<MarkedMessage[] | null>(
    useRoom((copy) => copy.marked),
    null,
  );
  const openMessage = useOpenMessage();
  const { total, isWhole, isNone } = useOutcomeCount(filter);
  if (!marked) return null;
  const messages = filterOutcomes(marked, filter);
  return (
    <Section title={t(`filters.${filter}`)} gap={0}>
      {isNone && <Hint>{t(`filters.empty.${filter}`)}</Hint>}
      {messages.slice(-MOST_LISTED).map((message) => (
        <OutcomeLine key={message.id} message={message} onOpen={openMessage} />
      ))}
      {(messages.length > MOST_LISTED || !isWhole) && (
        <Button
          variant="plain"
          colour="action"
          label={t('filters.seeAll', { total })}
          onPress={() => onFilter(filter)}
        />
      )}
    </Section>
  );
}

function Attendee({ participant }: { participant: Participant }): ReactNode {
  const styles = useStyles();
  return (
    <Row wrap style={styles.attendee}>
      <ParticipantName participant={participant} variant="detail" />
      <Row style={styles.presence}>
        <Hint>{usePresenceText(participant)}</Hint>
      </Row>
    </Row>
  );
}

function Attendees(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const roomId = useRoomId();
  const participants = useActiveParticipants();
  return (
    <Section title={t('participants.title')}>
      <Column gap={0}>
        {participants.slice(0, MOST_ATTENDEES).map((participant) => (
          <Attendee key={participant.id} participant={participant} />
        ))}
        {participants.length > MOST_ATTENDEES && (
          <Button
            variant="plain"
            colour="action"
            label={t('participants.seeAll', { total: participants.length })}
            onPress={() => navigation.navigate('Participants', { roomId })}
          />
        )}
      </Column>
      {participants.some(({ kind }) => kind === 'agent') && (
        <Hint>{t('participants.agentsRead')}</Hint>
      )}
    </Section>
  );
}

/** The wide layout's right-hand pane. */
export function RoomPane({ onFilter }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      role="complementary"
      aria-label={t('room.details')}
      tabIndex={0}
      style={styles.pane}
      contentContainerStyle={[styles.content, { paddingTop: top + 22, paddingBottom: bottom + 20 }]}
    >
      <Section title={t('agenda.title')}>
        <AgendaList />
      </Section>
      <Outcomes filter="decisions" onFilter={onFilter} />
      <Outcomes filter="open" onFilter={onFilter} />
      <Attendees />
    </ScrollView>
  );
}

const useStyles = themedStyles(({ line }) => ({
  pane: {
    flexGrow: 0,
    flexShrink: 0,
    width: SIZE.pane,
    borderLeftWidth: 1,
    borderColor: line,
    outlineOffset: -2,
  },
  content: { gap: 24, paddingHorizontal: 20 },
  attendee: { rowGap: 0, paddingVertical: 6 },
  presence: { marginLeft: 'auto' },
}));
