import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Placeholder } from '@/components/controls';
import { restartApp } from '@/platform/shell';

export function Crash(): ReactNode {
  const { t } = useTranslation();
  return (
    <Placeholder title={t('crash.title')} hint={t('crash.body')}>
      <Button variant="main" label={t('common.retry')} onPress={restartApp} />
    </Placeholder>
  );
}
