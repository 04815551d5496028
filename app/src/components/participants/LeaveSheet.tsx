import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Confirm } from '@/components/sheet';
import { useGoTo } from '@/hooks/useGoTo';
import { useRoom } from '@/hooks/useRoom';
import { sync } from '@/stores/sync';

export function LeaveSheet(): ReactNode {
  const { t } = useTranslation();
  const { id, title } = useRoom((copy) => copy.room);
  const goTo = useGoTo();
  return (
    <Confirm
      danger
      title={t('room.leaveTitle', { title })}
      body={t('room.leaveBody')}
      label={t('room.leave')}
      onConfirm={() => goTo.roomsAfter(sync.leaveRoom(id), id)}
    />
  );
}
