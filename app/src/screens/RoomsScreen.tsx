import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Placeholder } from '@/components/controls';
import { RoomsList } from '@/components/rooms/RoomsList';
import { useLayout } from '@/hooks/useLayout';
import { useSync } from '@/stores/sync';

export function RoomsScreen(): ReactNode {
  const { t } = useTranslation();
  const hasRooms = useSync(({ summaries }) => summaries?.length !== 0);
  if (!useLayout().hasSidebar) return <RoomsList />;
  return hasRooms ? (
    <Placeholder
      icon="chatbubbles-outline"
      title={t('rooms.choose')}
      hint={t('rooms.chooseHint')}
    />
  ) : (
    <Placeholder icon="chatbubbles-outline" title={t('app.name')} hint={t('signIn.pitch')} />
  );
}
