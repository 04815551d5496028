import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import {
  Button,
  Column,
  Icon,
  IconButton,
  Placeholder,
  Row,
  Spinner,
  Text,
  Touchable,
} from '@/components/controls';
import { OfflineBanner } from '@/components/frame/OfflineBanner';
import { useGoTo } from '@/hooks/useGoTo';
import { useLayout } from '@/hooks/useLayout';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useTask } from '@/hooks/useTask';
import { AboveKeyboard } from '@/platform/keyboard';
import { sync, useSync } from '@/stores/sync';
import { SIZE } from '@/theme';
import { JoinField } from './JoinField';
import { RoomEntry } from './RoomEntry';
import { RoomsNotices } from './RoomsNotices';

function NoRooms({ loaded }: { loaded: boolean }): ReactNode {
  const { t } = useTranslation();
  const goTo = useGoTo();
  const offline = useIsOffline();
  const task = useTask();
  if (loaded) {
    return (
      <Placeholder title={t('rooms.empty')} hint={t('rooms.emptyHint')}>
        <Button
          variant="main"
          label={t('rooms.createShort')}
          onPress={() => goTo.screen('NewRoom')}
        />
      </Placeholder>
    );
  }
  if (!offline) return <Spinner />;
  return (
    <Placeholder icon="cloud-offline-outline" title={task.error ?? t('errors.offline')}>
      <Button
        label={t('common.retry')}
        busy={task.busy}
        onPress={() => task.run(sync.refreshRooms)}
      />
    </Placeholder>
  );
}

/** The first screen on a phone, and the sidebar when wide. */
export function RoomsList({ openRoomId }: { openRoomId?: string }): ReactNode {
  const { t } = useTranslation();
  const goTo = useGoTo();
  const { hasSidebar } = useLayout();
  const summaries = useSync((state) => state.summaries);
  return (
    <AboveKeyboard style={styles.fill}>
      <SafeAreaView edges={['top', 'bottom']} style={styles.fill}>
        <Row style={styles.top}>
          <Text role="heading" aria-level={1} variant="title">
            {t('rooms.title')}
          </Text>
          <IconButton
            icon="add"
            size={26}
            label={t('rooms.create')}
            onPress={() => goTo.screen('NewRoom')}
          />
        </Row>
        {!hasSidebar && <OfflineBanner />}
        <FlatList
          data={summaries}
          renderItem={({ item }) => <RoomEntry summary={item} open={item.id === openRoomId} />}
          extraData={openRoomId}
          initialNumToRender={15}
          keyboardShouldPersistTaps="handled"
          ListHeaderComponent={<RoomsNotices />}
          ListEmptyComponent={<NoRooms loaded={summaries !== null} />}
          contentContainerStyle={styles.list}
        />
        <Column gap={4} style={styles.bottom}>
          <JoinField />
          <Touchable onPress={() => goTo.screen('Settings')} style={styles.settings}>
            <Icon name="settings-outline" size={22} />
            <Text variant="label">{t('settings.title')}</Text>
          </Touchable>
        </Column>
      </SafeAreaView>
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  top: {
    minHeight: SIZE.header,
    justifyContent: 'space-between',
    paddingLeft: 20,
    paddingRight: 12,
  },
  list: { flexGrow: 1 },
  bottom: { paddingHorizontal: 20, paddingVertical: 8 },
  settings: { gap: 14, marginHorizontal: -8, paddingHorizontal: 8 },
});
