import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/frame/Page';
import { RoomForm } from '@/components/room/RoomForm';
import { sync } from '@/stores/sync';

export function NewRoomScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('roomForm.createTitle')}>
      <RoomForm onSave={sync.createRoom} />
    </Page>
  );
}
