import type { ParticipantKind } from '@meeting/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Icon, type IconName } from '@/components/controls';

export const AGENT_ICON: IconName = 'hardware-chip-outline';

export function KindBadge({ kind }: { kind: ParticipantKind }): ReactNode {
  const { t } = useTranslation();
  const mark = kind === 'agent' && <Icon name={AGENT_ICON} size={12} colour="quiet" />;
  return <Badge label={t(`participants.kind.${kind}`)} mark={mark} />;
}
