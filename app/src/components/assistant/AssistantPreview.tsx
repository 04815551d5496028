import type { MarkedMessage } from '@meeting/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Hint, Icon, Panel, Section, Text } from '@/components/controls';
import { OUTCOME_LOOK } from '@/components/outcome/look';
import { OmittedNote } from '@/components/outcome/OmittedNote';
import { OutcomeLine } from '@/components/outcome/OutcomeLine';
import { useAgendaHeading } from '@/hooks/useAgenda';
import { useOutcomeCount } from '@/hooks/useOutcomes';
import { useRoom, useRoomId } from '@/hooks/useRoom';
import { shownName } from '@/utils/names';
import { filterOutcomes, groupByAgenda, groupByAssignee } from '@/utils/outcomes';

const iconOf = ({ outcome: { type } }: MarkedMessage): ReactNode => (
  <Icon name={OUTCOME_LOOK[type].icon} size={18} colour={type} />
);

interface GroupProps {
  title: string;
  messages: MarkedMessage[];
  unnamed?: boolean;
}

function Group({ title, messages, unnamed }: GroupProps): ReactNode {
  const navigation = useNavigation();
  const roomId = useRoomId();
  const open = (message: string): void =>
    navigation.dispatch(StackActions.push('Room', { roomId, message }));
  return (
    <Panel gap={0} role="group" aria-label={title}>
      <Text role="heading" aria-level={3} variant="strong">
        {title}
      </Text>
      {messages.map((message) => (
        <OutcomeLine
          key={message.id}
          message={message}
          onOpen={open}
          icon={iconOf(message)}
          unnamed={unnamed}
        />
      ))}
    </Panel>
  );
}

/** Sorts the outcomes that this device already has. It makes no request. */
export function AssistantPreview(): ReactNode {
  const { t } = useTranslation();
  const heading = useAgendaHeading();
  const marked = useRoom((copy) => copy.marked);
  const agenda = useRoom((copy) => copy.agenda);
  const participants = useRoom((copy) => copy.participants);
  const open = filterOutcomes(marked, 'open');
  const noneOpen = useOutcomeCount('open').isNone;
  if (marked.length === 0) return <Hint>{t('assistant.empty')}</Hint>;
  return (
    <>
      <OmittedNote />
      <Section title={t('assistant.byAgenda')}>
        {groupByAgenda(marked, agenda).map(({ item, messages }) => (
          <Group key={item?.id ?? 'none'} title={heading(item)} messages={messages} />
        ))}
      </Section>
      <Section title={t('assistant.byAssignee')}>
        {noneOpen && <Hint>{t('filters.empty.open')}</Hint>}
        {groupByAssignee(open).map(([id, messages]) => (
          <Group
            key={id}
            unnamed
            title={shownName(
              participants.find((participant) => participant.id === id),
              t,
            )}
            messages={messages}
          />
        ))}
      </Section>
    </>
  );
}
