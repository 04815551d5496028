import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AgendaSheet } from '@/components/agenda/AgendaSheet';
import { Column, ErrorText, Icon, IconButton, Row, Text, Touchable } from '@/components/controls';
import { Header } from '@/components/frame/Header';
import { useCanMoveAgenda, useCountdown, useCurrentItem, useMoveAgenda } from '@/hooks/useAgenda';
import { useLayout } from '@/hooks/useLayout';
import { useRoom } from '@/hooks/useRoom';
import { useTask } from '@/hooks/useTask';
import { pointOf } from '@/stores/sheet';
import { RoomMenu } from './RoomMenu';
import { useRoomSheet } from './RoomScope';
import { StatusBadge } from './StatusBadge';

/** When the line is short the item's title gives way, and then the countdown goes. */
function AgendaLine({ number, total }: { number: number; total: number }): ReactNode {
  const { t } = useTranslation();
  const { cramped } = useLayout();
  const countdown = useCountdown();
  const small = { variant: 'small', colour: 'quiet' } as const;
  return (
    <Row gap={0} style={styles.words}>
      <Text
        {...small}
        numberOfLines={1}
      >{`${t('agenda.place', { number, total })} · ${useCurrentItem()?.title ?? ''}`}</Text>
      {countdown && !cramped && (
        <Text
          {...small}
          colour={countdown.overtime ? 'danger' : 'quiet'}
          style={styles.whole}
        >{` · ${countdown.text}`}</Text>
      )}
    </Row>
  );
}

export function RoomHeader({ onBack }: { onBack?: () => void }): ReactNode {
  const { t } = useTranslation();
  const title = useRoom(({ room }) => room.title);
  const status = useRoom(({ room }) => room.status);
  const number = useRoom(({ room }) => room.currentAgendaIndex + 1);
  const total = useRoom(({ agenda }) => agenda.length);
  const { cramped, hasSidebar } = useLayout();
  const canGoOn = useCanMoveAgenda() && number < total;
  const moveAgenda = useMoveAgenda();
  const openSheet = useRoomSheet();
  const task = useTask();
  const moving = task.waitingFor === 'next';
  return (
    <>
      <Header onBack={onBack}>
        <Row fill>
          <Touchable
            testID="room-heading"
            accessibilityHint={t('agenda.title')}
            onPress={() => openSheet(<AgendaSheet />)}
            style={styles.heading}
          >
            <Column gap={0} style={styles.words}>
              <Row>
                <Text role="heading" aria-level={1} variant="heading" numberOfLines={1}>
                  {title}
                </Text>
                {!cramped && <StatusBadge status={status} />}
              </Row>
              <Row gap={6}>
                {cramped && <StatusBadge status={status} />}
                <AgendaLine number={number} total={total} />
              </Row>
            </Column>
          </Touchable>
        </Row>
        {canGoOn && (
          <Touchable
            aria-label={t('agenda.nextItem')}
            aria-busy={moving}
            onPress={() => task.run(() => moveAgenda(number), { name: 'next' })}
            style={styles.next}
          >
            {cramped ? (
              <Icon name="play-skip-forward-outline" colour="action" busy={moving} />
            ) : (
              <>
                <Text variant="detail" colour="action">
                  {hasSidebar ? t('agenda.nextItem') : t('agenda.next')}
                </Text>
                <Icon name="chevron-forward" size={14} colour="action" busy={moving} />
              </>
            )}
          </Touchable>
        )}
        <IconButton
          icon="ellipsis-horizontal"
          label={t('room.menu')}
          onPress={(event) => openSheet(<RoomMenu />, pointOf(event))}
        />
      </Header>
      {task.error && (
        <View style={styles.error}>
          <ErrorText>{task.error}</ErrorText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexShrink: 1, paddingHorizontal: 4, paddingVertical: 4 },
  words: { flexShrink: 1 },
  whole: { flexShrink: 0 },
  next: { justifyContent: 'center', gap: 2, paddingLeft: 8, paddingRight: 4 },
  error: { alignItems: 'flex-end', paddingHorizontal: 16, paddingTop: 8 },
});
