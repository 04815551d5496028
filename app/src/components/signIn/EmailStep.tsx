import { cleanEmail, type CodeDelivery } from '@meeting/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasCode } from '@/api/errors';
import { Button, Field, Notice } from '@/components/controls';
import { useLanguage } from '@/hooks/useLanguage';
import { useTask } from '@/hooks/useTask';
import { hasKeyboard } from '@/platform/keys';
import { CAN_CHOOSE_SERVER } from '@/platform/shell';
import { useLinks } from '@/stores/links';
import { requestCode, setServerUrl, useSession } from '@/stores/session';
import { HandOverButton } from './HandOverButton';
import { SignInStep } from './SignInStep';

interface Props {
  initialEmail: string;
  onSent: (email: string, delivery: CodeDelivery) => void;
}

export function EmailStep({ initialEmail, onSent }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const lapsed = useSession((session) => session.lapsed);
  const savedServer = useSession((session) => session.serverUrl);
  const invite = useLinks((links) => links.invite);
  const [email, setEmail] = useState(initialEmail);
  const [typedServer, setTypedServer] = useState<string | null>(null);
  const [problem, setProblem] = useState<'email' | 'server' | null>(null);
  const task = useTask();
  const server = typedServer ?? savedServer;

  const submit = (): void => {
    if (CAN_CHOOSE_SERVER && !setServerUrl(server)) return setProblem('server');
    setProblem(null);
    task.run(() =>
      requestCode(email, language).then(
        (delivery) => onSent(cleanEmail(email), delivery),
        (error: unknown) => {
          if (!hasCode(error, 'invalid_request')) throw error;
          setProblem('email');
        },
      ),
    );
  };

  return (
    <SignInStep title={t('signIn.title')} body={invite ? t('signIn.invited') : t('signIn.pitch')}>
      {lapsed && <Notice text={t('signIn.lapsed')} />}
      {CAN_CHOOSE_SERVER && (
        <Field
          label={t('signIn.server')}
          placeholder="rooms.example.com"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          value={server}
          onChangeText={setTypedServer}
          error={problem === 'server' ? t('signIn.serverProblem') : null}
        />
      )}
      <Field
        label={t('signIn.email')}
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={hasKeyboard()}
        enterKeyHint="send"
        value={email}
        onChangeText={setEmail}
        onSubmitEditing={submit}
        error={problem === 'email' ? t('signIn.emailProblem') : task.error}
      />
      <Button variant="main" label={t('signIn.sendCode')} busy={task.busy} onPress={submit} />
      {invite && <HandOverButton inviteCode={invite.secret} />}
    </SignInStep>
  );
}
