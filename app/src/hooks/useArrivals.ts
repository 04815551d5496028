import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { announce } from '@/platform/announce';
import { device } from '@/platform/device';
import { showNotification } from '@/platform/notifications';
import { onMessageArrived, useSync } from '@/stores/sync';
import { useNotificationsOn } from './useNotificationsOn';

const ANNOUNCED_LENGTH = 300;

/** Reads out messages that arrive in the room on screen, and notifies of the others. */
export function useArrivals(roomOnScreen: string | undefined): void {
  const { t } = useTranslation();
  const notify = useNotificationsOn();

  useEffect(
    () =>
      onMessageArrived(({ roomId, participantId, body }, { title }) => {
        const participants = useSync.getState().rooms[roomId]?.participants;
        const name = participants?.find(({ id }) => id === participantId)?.name;
        if (roomId === roomOnScreen && device.isForeground()) {
          announce(`${name}: ${body.slice(0, ANNOUNCED_LENGTH)}`);
        } else if (notify) {
          const text = name
            ? t('settings.notificationBody', { name })
            : t('settings.notificationPlain');
          showNotification({ roomId, title, body: text });
        }
      }),
    [roomOnScreen, notify, t],
  );
}
