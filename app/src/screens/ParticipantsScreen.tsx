import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Column, Hint, SectionTitle } from '@/components/controls';
import { ListPage, PAGE_GAP } from '@/components/frame/Page';
import { LeaveSheet } from '@/components/participants/LeaveSheet';
import { ParticipantRow } from '@/components/participants/ParticipantRow';
import { useRoomSheet } from '@/components/room/RoomScope';
import { useIsHost, useRoom } from '@/hooks/useRoom';

export function ParticipantsScreen(): ReactNode {
  const { t } = useTranslation();
  const participants = useRoom((copy) => copy.participants);
  const isHost = useIsHost();
  const openSheet = useRoomSheet();
  const sections = [
    {
      title: t('participants.current'),
      data: participants.filter(({ state }) => state === 'active'),
    },
    {
      title: t('participants.former'),
      // An agent whose token was voided before it connected was never here.
      data: participants.filter(({ state, invited }) => state !== 'active' && !invited),
    },
  ].filter(({ data }) => data.length > 0);
  return (
    <ListPage
      title={t('participants.title')}
      sections={sections}
      renderSectionHeader={({ section }) => (
        <View style={styles.header}>
          <SectionTitle>{section.title}</SectionTitle>
        </View>
      )}
      renderItem={({ item }) => <ParticipantRow participant={item} />}
      renderSectionFooter={() => <View style={styles.gap} />}
      ListFooterComponent={
        <Column gap={PAGE_GAP}>
          <Hint>{t('participants.agentsRead')}</Hint>
          {!isHost && (
            <Button
              icon="exit-outline"
              colour="danger"
              label={t('room.leave')}
              onPress={() => openSheet(<LeaveSheet />)}
            />
          )}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: 8 }, gap: { height: PAGE_GAP } });
