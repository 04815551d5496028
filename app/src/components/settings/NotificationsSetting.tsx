import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, ErrorText, SwitchRow } from '@/components/controls';
import { useNotificationsOn } from '@/hooks/useNotificationsOn';
import { useTask } from '@/hooks/useTask';
import {
  turnNotificationsOff,
  turnNotificationsOn,
  type NotificationRefusal,
} from '@/stores/notifications';

export function NotificationsSetting({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const [refusal, setRefusal] = useState<NotificationRefusal | null>(null);
  const task = useTask();
  return (
    <Column gap={4}>
      <SwitchRow
        label={t('settings.notifications')}
        hint={t('settings.notificationsHint')}
        on={useNotificationsOn()}
        onChange={(on) =>
          task.run(() =>
            on ? turnNotificationsOn(userId).then(setRefusal) : turnNotificationsOff(),
          )
        }
      />
      <ErrorText>{task.error ?? (refusal && t(`settings.notificationsOff.${refusal}`))}</ErrorText>
    </Column>
  );
}
