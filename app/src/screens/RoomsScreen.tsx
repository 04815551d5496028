import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Placeholder } from '@/components/controls';
import { OfflineBanner } from '@/components/frame/OfflineBanner';
import { RoomsList } from '@/components/rooms/RoomsList';
import { useGoTo } from '@/hooks/useGoTo';
import { useLayout } from '@/hooks/useLayout';
import { useSync } from '@/stores/sync';

export function RoomsScreen(): ReactNode {
  const { t } = useTranslation();
  const hasRooms = useSync(({ summaries }) => summaries?.length !== 0);
  const goTo = useGoTo();
  if (!useLayout().hasSidebar) return <RoomsList />;
  return (
    <>
      <OfflineBanner />
      <Placeholder
        icon="chatbubbles-outline"
        title={hasRooms ? t('rooms.choose') : t('app.name')}
        hint={hasRooms ? t('rooms.chooseHint') : t('signIn.pitch')}
      >
        <Button
          icon="add"
          label={t('roomForm.createTitle')}
          onPress={() => goTo.screen('NewRoom')}
        />
      </Placeholder>
    </>
  );
}
