import { SIGN_IN_CODE_LENGTH, cleanSignInCode, type CodeDelivery } from '@meeting/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Field, Notice } from '@/components/controls';
import { useLanguage } from '@/hooks/useLanguage';
import { useTask } from '@/hooks/useTask';
import { useSystemBack } from '@/platform/useSystemBack';
import { requestCode, signIn } from '@/stores/session';
import { SignInStep } from './SignInStep';

interface Props {
  email: string;
  delivery: CodeDelivery;
  onBack: () => void;
}

export function CodeStep({ email, delivery, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [typed, setTyped] = useState('');
  const [note, setNote] = useState<'short' | 'resent' | null>(null);
  const task = useTask();
  useSystemBack(onBack);

  const submit = (): void => {
    const code = cleanSignInCode(typed);
    if (code.length !== SIGN_IN_CODE_LENGTH || /\D/.test(code)) return setNote('short');
    setNote(null);
    task.run(() => signIn({ email, code }));
  };

  const resend = (): void =>
    task.run(async () => {
      await requestCode(email, language);
      // On a slow link, the new code may be typed before this answer comes.
      setTyped((now) => (now === typed ? '' : now));
      setNote('resent');
    });

  return (
    <SignInStep title={t('signIn.codeTitle')} body={t(`signIn.sentBy.${delivery}`, { email })}>
      {note === 'resent' && <Notice text={t('signIn.resent')} />}
      <Field
        label={t('signIn.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        enterKeyHint="go"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        error={note === 'short' ? t('signIn.codeProblem') : task.error}
      />
      <Button variant="main" label={t('signIn.verify')} busy={task.busy} onPress={submit} />
      <Column gap={0}>
        <Button variant="plain" label={t('signIn.resend')} onPress={resend} />
        <Button variant="plain" label={t('signIn.otherEmail')} onPress={onBack} />
      </Column>
    </SignInStep>
  );
}
