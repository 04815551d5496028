import type { Participant } from '@meeting/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/controls';
import { useLayout } from '@/hooks/useLayout';
import { useActiveParticipants, useRoom } from '@/hooks/useRoom';
import { useSync } from '@/stores/sync';

const MOST_NAMED = 2;

/** Who is typing; otherwise, where no side pane says it, who is here and listening. */
export function ActivityLine(): ReactNode {
  const { t } = useTranslation();
  const { hasPane } = useLayout();
  const me = useRoom((copy) => copy.me);
  const blocked = useRoom((copy) => copy.blocked);
  const typing = useSync((state) => state.typing);
  const present = useSync((state) => state.present);
  const others = useActiveParticipants().filter(({ id }) => id !== me && !blocked.includes(id));

  const phrase = (doing: 'typing' | 'here' | 'listening', who: Participant[]): string => {
    if (who.length === 0) return '';
    const more = who.length - MOST_NAMED;
    const named = who
      .slice(0, MOST_NAMED)
      .map(({ name }) => name)
      .join(more > 0 ? t('common.listSeparator') : t('common.and'));
    const names = more > 0 ? `${named} +${more}` : named;
    return t(`composer.${doing}`, { names, count: who.length });
  };
  const attending = hasPane ? [] : others.filter(({ id }) => present.includes(id));
  const attendance = [
    phrase(
      'here',
      attending.filter(({ kind }) => kind === 'human'),
    ),
    phrase(
      'listening',
      attending.filter(({ kind }) => kind === 'agent'),
    ),
  ];
  const text =
    phrase(
      'typing',
      others.filter(({ id }) => typing.includes(id)),
    ) || attendance.filter(Boolean).join(' · ');

  // The space holds the line's height, so that the list doesn't jump.
  return (
    <Text variant="caption" colour="quiet" numberOfLines={1} style={styles.line}>
      {text || '\u00A0'}
    </Text>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 0, paddingHorizontal: 18, paddingVertical: 4 },
});
