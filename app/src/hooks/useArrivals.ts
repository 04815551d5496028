import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { announce } from '@/platform/announce';
import { device } from '@/platform/device';
import { PUSH_PLATFORM, showNotification } from '@/platform/notifications';
import { onMessageArrived, sync, useSync } from '@/stores/sync';
import { quietly } from '@/sync/quietly';
import { plainText } from '@/utils/markdown';
import { useNotificationsOn } from './useNotificationsOn';

const ANNOUNCED_LENGTH = 300;

const nameOf = (roomId: string, participantId: string): string | undefined =>
  useSync.getState().rooms[roomId]?.participants.find(({ id }) => id === participantId)?.name;

/** Reads out messages that arrive in the room on screen, and notifies of the others. */
export function useArrivals(roomOnScreen: string | undefined): void {
  const { t } = useTranslation();
  const notify = useNotificationsOn();

  useEffect(
    () =>
      onMessageArrived(async ({ roomId, participantId, body }, { title }) => {
        if (roomId === roomOnScreen && device.isForeground()) {
          announce(
            `${nameOf(roomId, participantId)}: ${plainText(body.slice(0, ANNOUNCED_LENGTH))}`,
          );
        } else if (notify && !PUSH_PLATFORM) {
          // The Rooms list knows no names.
          if (!nameOf(roomId, participantId)) await quietly(sync.loadRoom(roomId));
          const name = nameOf(roomId, participantId);
          const text = name
            ? t('settings.notificationBody', { name })
            : t('settings.notificationPlain');
          showNotification({ roomId, title, body: text });
        }
      }),
    [roomOnScreen, notify, t],
  );
}
