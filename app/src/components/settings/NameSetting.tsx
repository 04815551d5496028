import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Field, Section } from '@/components/controls';
import { useTask } from '@/hooks/useTask';
import { useTextField } from '@/hooks/useTextField';
import { rename } from '@/stores/session';
import { showToast } from '@/stores/toast';

export function NameSetting({ displayName }: { displayName: string }): ReactNode {
  const { t } = useTranslation();
  const { check, ...name } = useTextField('displayName', { initial: displayName });
  const task = useTask();
  const save = (): void => {
    if (check()) task.run(() => rename(name.value).then(() => showToast(t('settings.saved'))));
  };
  return (
    <Section title={t('settings.profile')}>
      <Field
        label={t('signIn.name')}
        enterKeyHint="done"
        onSubmitEditing={save}
        {...name}
        error={name.error ?? task.error}
      />
      {name.value.trim() !== displayName && (
        <Button variant="main" label={t('common.save')} busy={task.busy} onPress={save} />
      )}
    </Section>
  );
}
