import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls';
import { useRoomId } from '@/hooks/useRoom';
import { useSync } from '@/stores/sync';
import { summaryOf } from '@/sync/reducers/summaries';
import { RADIUS, themedStyles } from '@/theme';
import { shortCount } from '@/utils/counts';

export function LatestButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const roomId = useRoomId();
  const unread = useSync((state) => summaryOf(state, roomId)?.unreadCount ?? 0);
  return (
    <Button
      variant="plain"
      icon="arrow-down"
      colour={unread > 0 ? 'onAccent' : 'text'}
      label={unread > 0 ? t('room.newCount', { amount: shortCount(unread) }) : t('room.latest')}
      onPress={onPress}
      style={[styles.button, unread > 0 && styles.unread]}
    />
  );
}

const useStyles = themedStyles(({ raised, accent }) => ({
  button: {
    position: 'absolute',
    bottom: 8,
    alignSelf: 'center',
    paddingHorizontal: 16,
    borderRadius: RADIUS.pill,
    backgroundColor: raised,
    boxShadow: '0 2px 10px rgba(0, 0, 0, 0.25)',
  },
  unread: { backgroundColor: accent },
}));
