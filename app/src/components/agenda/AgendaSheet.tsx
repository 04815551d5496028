import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/sheet';
import { useCanMoveAgenda } from '@/hooks/useAgenda';
import { closeSheet } from '@/stores/sheet';
import { AgendaList } from './AgendaList';

export function AgendaSheet(): ReactNode {
  const { t } = useTranslation();
  const canMove = useCanMoveAgenda();
  return (
    <Sheet title={t('agenda.title')} body={canMove ? t('agenda.hostHint') : undefined}>
      <AgendaList onMoved={closeSheet} />
    </Sheet>
  );
}
