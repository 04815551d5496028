import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Field } from '@/components/controls';
import { SignInStep } from '@/components/signIn/SignInStep';
import { useTask } from '@/hooks/useTask';
import { useTextField } from '@/hooks/useTextField';
import { rename, signOut } from '@/stores/session';

export function DisplayNameScreen(): ReactNode {
  const { t } = useTranslation();
  const { check, ...name } = useTextField('displayName');
  const task = useTask();
  const submit = (): void => {
    if (check()) task.run(() => rename(name.value));
  };
  return (
    <SignInStep title={t('signIn.nameTitle')} body={t('signIn.nameBody')}>
      <Field
        label={t('signIn.name')}
        autoComplete="name"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submit}
        {...name}
        error={name.error ?? task.error}
      />
      <Button variant="main" label={t('common.continue')} busy={task.busy} onPress={submit} />
      <Button variant="plain" label={t('signIn.otherEmail')} onPress={() => void signOut()} />
    </SignInStep>
  );
}
