import type { RoomStatus } from '@meeting/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Dot } from '@/components/controls';

export function StatusBadge({ status }: { status: RoomStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`status.${status}`)} mark={status === 'live' && <Dot lit />} />;
}
