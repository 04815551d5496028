import type { RoomSummary } from '@meeting/core';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Hint, Row, Text, Touchable } from '@/components/controls';
import { StatusBadge } from '@/components/room/StatusBadge';
import { useDates } from '@/hooks/useDates';
import { useGoTo } from '@/hooks/useGoTo';
import { useClock } from '@/stores/clock';
import { useSync } from '@/stores/sync';
import { scaled, themedStyles } from '@/theme';
import { shortCount } from '@/utils/counts';

interface Props {
  summary: RoomSummary;
  open: boolean;
}

export const RoomEntry = memo(function RoomEntry({ summary, open }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const goTo = useGoTo();
  const dates = useDates();
  const { id, title, status, unreadCount, lastActivityAt } = summary;
  const clockOffsetMs = useSync((state) => state.clockOffsetMs);
  const lastActivity = useClock(({ now }) => dates.ago(lastActivityAt, now + clockOffsetMs));
  const hasUnsent = useSync(({ discarded }) => discarded.some(({ roomId }) => roomId === id));
  const amount = shortCount(unreadCount);
  const spoken = [
    title,
    t(`status.${status}`),
    unreadCount > 0 && t('rooms.unread', { amount }),
    hasUnsent && t('rooms.unsent'),
    lastActivity,
  ];
  return (
    <Touchable
      role="link"
      aria-label={spoken.filter(Boolean).join(', ')}
      aria-current={open && 'page'}
      onPress={() => goTo.room(id)}
      style={[styles.entry, open && styles.open]}
    >
      <Column gap={4} fill>
        <Row style={styles.titleLine}>
          <Text variant="label" numberOfLines={1}>
            {title}
          </Text>
          {unreadCount > 0 && (
            <Text variant="tag" colour="onAccent" centred style={styles.count}>
              {amount}
            </Text>
          )}
        </Row>
        <Row>
          <StatusBadge status={status} />
          <Hint>{lastActivity}</Hint>
          {hasUnsent && (
            <Text variant="small" colour="danger">
              {t('rooms.unsent')}
            </Text>
          )}
        </Row>
      </Column>
    </Touchable>
  );
});

const useStyles = themedStyles(({ panel, accent }) => ({
  entry: { paddingHorizontal: 20, paddingVertical: 13, borderRadius: 0, outlineOffset: -2 },
  open: { backgroundColor: panel },
  titleLine: { justifyContent: 'space-between' },
  count: {
    flexShrink: 0,
    minWidth: scaled(22),
    paddingHorizontal: 6,
    paddingVertical: 1,
    overflow: 'hidden',
    borderRadius: scaled(9),
    backgroundColor: accent,
  },
}));
