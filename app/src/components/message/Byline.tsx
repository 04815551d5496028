import type { Message } from '@meeting/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Text } from '@/components/controls';
import { KindBadge } from '@/components/participants/KindBadge';
import { useDates } from '@/hooks/useDates';
import { useLayout } from '@/hooks/useLayout';
import { useParticipant, useRoom } from '@/hooks/useRoom';
import { shownName } from '@/utils/names';

interface Props {
  message: Message;
  /** Shown in place of the time. */
  note?: string;
  /** For lists with no day lines. */
  dated?: boolean;
  /** Offered to a phone's screen reader, which has no long-press on the message as a whole. */
  onMenu?: () => void;
}

export function Byline({ message, note, dated, onMenu }: Props): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const author = useParticipant(message.participantId);
  const mine = useRoom(({ me }) => me === message.participantId);
  const time = dates.time(message.createdAt);
  return (
    <Row
      accessible
      wrap={useLayout().cramped}
      accessibilityActions={onMenu && [{ name: 'activate', label: t('message.menu') }]}
      onAccessibilityAction={() => onMenu?.()}
      onAccessibilityTap={() => onMenu?.()}
      style={styles.line}
    >
      <Text variant="strong" numberOfLines={1}>
        {mine ? t('common.you') : shownName(author, t)}
      </Text>
      {author && <KindBadge kind={author.kind} />}
      <Text variant="small" colour="quiet" style={styles.time}>
        {note ?? (dated ? `${dates.day(message.createdAt)} ${time}` : time)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ line: { flexShrink: 1, rowGap: 0 }, time: { flexShrink: 0 } });
