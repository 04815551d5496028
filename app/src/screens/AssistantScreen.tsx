import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AssistantPreview } from '@/components/assistant/AssistantPreview';
import { Button, ErrorText, Placeholder, SwitchRow } from '@/components/controls';
import { Page } from '@/components/frame/Page';
import { Confirm } from '@/components/sheet';
import { useAssistant } from '@/hooks/useAssistant';
import { useTask } from '@/hooks/useTask';
import { recoverFocus } from '@/platform/focus';
import { openSheet } from '@/stores/sheet';

export function AssistantScreen(): ReactNode {
  const { t } = useTranslation();
  const { enabled, enable, disable } = useAssistant();
  const task = useTask();
  const askConsent = (): void =>
    openSheet(
      <Confirm
        title={t('assistant.consentTitle')}
        body={t('assistant.consentBody')}
        label={t('assistant.enable')}
        onConfirm={enable}
      />,
    );

  // Opening the screen while the assistant is off asks at once; turning it off here doesn't.
  const known = enabled !== undefined;
  const askIfOff = useEffectEvent(() => enabled === false && askConsent());
  useEffect(() => {
    if (known) askIfOff();
  }, [known]);
  useEffect(recoverFocus, [enabled]);

  if (enabled) {
    return (
      <AssistantPreview>
        <SwitchRow
          label={t('assistant.on')}
          hint={t('assistant.disableHint')}
          on
          onChange={() => task.run(disable)}
        />
        <ErrorText>{task.error}</ErrorText>
      </AssistantPreview>
    );
  }
  return (
    <Page title={t('assistant.title')}>
      {enabled === false && (
        <Placeholder
          icon="sparkles-outline"
          title={t('assistant.off')}
          hint={t('assistant.offHint')}
        >
          <Button variant="main" label={t('assistant.turnOn')} onPress={askConsent} />
        </Placeholder>
      )}
    </Page>
  );
}
