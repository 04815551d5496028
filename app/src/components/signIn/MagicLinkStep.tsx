import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorText } from '@/components/controls';
import { useTask } from '@/hooks/useTask';
import { useSystemBack } from '@/platform/useSystemBack';
import { forgetSignInToken } from '@/stores/links';
import { signIn } from '@/stores/session';
import { SignInStep } from './SignInStep';

/** Waits for a press, because mail scanners open links and run their scripts. */
export function MagicLinkStep({ token }: { token: string }): ReactNode {
  const { t } = useTranslation();
  const task = useTask();
  useEffect(() => forgetSignInToken, []);
  useSystemBack(forgetSignInToken);
  return (
    <SignInStep title={t('signIn.linkTitle')} body={t('signIn.linkBody')}>
      <ErrorText>{task.error}</ErrorText>
      <Button
        variant="main"
        label={t('common.continue')}
        busy={task.busy}
        onPress={() => task.run(() => signIn({ token }))}
      />
      <Button variant="plain" label={t('signIn.useCode')} onPress={forgetSignInToken} />
    </SignInStep>
  );
}
