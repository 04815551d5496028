import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Spinner } from '@/components/controls';
import { Page } from '@/components/frame/Page';
import { RoomForm } from '@/components/room/RoomForm';
import { useReadOnlyReason } from '@/hooks/useReadOnly';
import { useRoom } from '@/hooks/useRoom';
import { RoomSettledContext } from '@/hooks/useRoomLoad';
import { sync } from '@/stores/sync';
import { toDraftItem } from '@/utils/agendaDraft';

export function EditRoomScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, title } = useRoom((copy) => copy.room);
  const agenda = useRoom((copy) => copy.agenda);
  const readOnly = useReadOnlyReason();
  // Saving a form filled from a stale copy would undo edits made on another device.
  const settled = use(RoomSettledContext);
  return (
    <Page title={t('roomForm.editTitle')}>
      {readOnly && <Notice text={readOnly} />}
      {settled ? (
        <RoomForm
          initial={{ title, items: agenda.map(toDraftItem) }}
          onSave={(input) => sync.editRoom(id, input).then(() => id)}
        />
      ) : (
        <Spinner />
      )}
    </Page>
  );
}
