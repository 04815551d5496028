import type { AgendaItem } from '@meeting/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, ErrorText, Hint, Icon, Row, Text, Touchable } from '@/components/controls';
import { useCanMoveAgenda, useCountdown, useMoveAgenda } from '@/hooks/useAgenda';
import { useOutcomeHeads } from '@/hooks/useOutcomes';
import { useRoom } from '@/hooks/useRoom';
import { useTask } from '@/hooks/useTask';
import { SIZE } from '@/theme';
import { outcomesUnder } from '@/utils/outcomes';

interface LineProps {
  item: AgendaItem;
  currentIndex: number;
  busy: boolean;
}

function ItemLine({ item, currentIndex, busy }: LineProps): ReactNode {
  const { t } = useTranslation();
  const count = outcomesUnder(useOutcomeHeads(), item).length;
  const countdown = useCountdown();
  const current = item.position === currentIndex;
  const ended = useRoom(({ room }) => room.status === 'ended');
  const running = current && !ended;
  const otherIcon = item.position <= currentIndex ? 'checkmark' : 'ellipse-outline';
  return (
    <>
      <Icon
        name={running ? 'play' : otherIcon}
        size={16}
        colour={running ? 'action' : 'quiet'}
        busy={busy}
      />
      <Column gap={0} fill>
        <Row wrap style={styles.words}>
          <Text variant="detail" colour={current ? 'text' : 'quiet'}>
            {item.title}
          </Text>
          {running && countdown ? (
            <Text variant="tag" colour={countdown.overtime ? 'danger' : 'action'}>
              {countdown.text}
            </Text>
          ) : (
            item.durationMin !== null && (
              <Hint>{t('time.minutes', { minutes: item.durationMin })}</Hint>
            )
          )}
        </Row>
        {count > 0 && (
          <Text variant="caption" colour="decision">
            {t('agenda.outcomes', { count })}
          </Text>
        )}
      </Column>
    </>
  );
}

/** The whole agenda. The host of a live room can go to any item. */
export function AgendaList({ onMoved }: { onMoved?: () => void }): ReactNode {
  const agenda = useRoom((copy) => copy.agenda);
  const currentIndex = useRoom(({ room }) => room.currentAgendaIndex);
  const canMove = useCanMoveAgenda();
  const moveAgenda = useMoveAgenda();
  const task = useTask();
  return (
    <Column gap={0}>
      {agenda.map((item) => {
        const busy = task.waitingFor === item.id;
        const line = <ItemLine item={item} currentIndex={currentIndex} busy={busy} />;
        const shared = {
          'aria-current': item.position === currentIndex && ('step' as const),
          style: styles.item,
        };
        return canMove ? (
          <Touchable
            key={item.id}
            {...shared}
            aria-busy={busy}
            onPress={() =>
              task.run(() => moveAgenda(item.position), { name: item.id, onDone: onMoved })
            }
          >
            {line}
          </Touchable>
        ) : (
          <Row key={item.id} {...shared}>
            {line}
          </Row>
        );
      })}
      <ErrorText>{task.error}</ErrorText>
    </Column>
  );
}

const styles = StyleSheet.create({
  words: { rowGap: 0, justifyContent: 'space-between' },
  item: {
    minHeight: SIZE.target,
    gap: 10,
    marginHorizontal: -8,
    paddingHorizontal: 8,
    paddingVertical: 4,
  },
});
