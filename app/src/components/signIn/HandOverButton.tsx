import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls';
import { openInPhoneApp } from '@/platform/links';

/** It has no icon, so that signing in doesn't wait for the icon font. */
export function HandOverButton({ inviteCode }: { inviteCode: string }): ReactNode {
  const { t } = useTranslation();
  if (!openInPhoneApp) return null;
  return (
    <Button
      variant="plain"
      colour="action"
      label={t('join.openInApp')}
      onPress={() => openInPhoneApp?.(inviteCode)}
    />
  );
}
