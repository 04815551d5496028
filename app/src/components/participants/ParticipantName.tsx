import type { Participant } from '@meeting/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dot, Row, Text } from '@/components/controls';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useRoom } from '@/hooks/useRoom';
import { useSync } from '@/stores/sync';
import type { TypeVariant } from '@/theme';
import { shownName } from '@/utils/names';
import { KindBadge } from './KindBadge';

const useIsPresent = (id: string): boolean => useSync(({ present }) => present.includes(id));

/** Empty while this device is offline, and so can't tell. */
export function usePresenceText({ id, kind, invited }: Participant): string {
  const { t } = useTranslation();
  const present = useIsPresent(id);
  if (useIsOffline()) return '';
  if (kind === 'human') return t(`participants.presence.${present ? 'here' : 'away'}`);
  if (invited) return t('participants.presence.invited');
  return t(`participants.presence.${present ? 'listening' : 'idle'}`);
}

interface Props {
  participant: Participant;
  variant: TypeVariant;
}

export function ParticipantName({ participant, variant }: Props): ReactNode {
  const { t } = useTranslation();
  const { id, kind } = participant;
  const name = shownName(participant, t);
  const isMe = useRoom(({ me }) => me === id);
  return (
    <Row style={{ flexShrink: 1 }}>
      <Dot lit={useIsPresent(id)} />
      <Text variant={variant} numberOfLines={2}>
        {isMe ? t('participants.me', { name }) : name}
      </Text>
      <KindBadge kind={kind} />
    </Row>
  );
}
