import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls';
import { openInPhoneApp } from '@/platform/links';

export function HandOverButton({ inviteCode }: { inviteCode: string }): ReactNode {
  const { t } = useTranslation();
  if (!openInPhoneApp) return null;
  return (
    <Button
      variant="plain"
      colour="action"
      icon="phone-portrait-outline"
      label={t('join.openInApp')}
      onPress={() => openInPhoneApp?.(inviteCode)}
    />
  );
}
