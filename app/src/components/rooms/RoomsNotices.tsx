import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { DiscardNotice } from '@/components/composer/DiscardNotice';
import { Button, Column, Notice } from '@/components/controls';
import { sync, useSync } from '@/stores/sync';

/** News of rooms that have gone, and of the messages that were still queued for them. */
export function RoomsNotices(): ReactNode {
  const { t } = useTranslation();
  const departures = useSync((state) => state.departures);
  const stranded = useSync(
    useShallow(({ discarded, summaries }) =>
      discarded.filter(({ roomId }) => summaries?.every(({ id }) => id !== roomId)),
    ),
  );
  if (departures.length + stranded.length === 0) return null;
  return (
    <Column style={styles.notices}>
      {departures.map(({ roomId, title, cause }) => (
        <Notice key={roomId} text={t(`rooms.departure.${cause}`, { title })}>
          <Button
            variant="plain"
            colour="action"
            label={t('common.dismiss')}
            onPress={() => sync.dismissDeparture(roomId)}
          />
        </Notice>
      ))}
      {stranded.map((discarded) => (
        <DiscardNotice key={discarded.localId} discarded={discarded} roomIsGone />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ notices: { paddingHorizontal: 12, paddingVertical: 8 } });
