import { INVITE_CODE_LENGTH, cleanInviteCode } from '@meeting/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, Hint, IconButton } from '@/components/controls';
import { useGoTo } from '@/hooks/useGoTo';
import { useTask } from '@/hooks/useTask';
import { sync } from '@/stores/sync';

export function JoinField(): ReactNode {
  const { t } = useTranslation();
  const goTo = useGoTo();
  const [code, setCode] = useState('');
  const task = useTask();
  const blank = code.trim() === '';
  const { length } = cleanInviteCode(code);

  const join = (): void => {
    if (blank) return;
    task.run(() => goTo.roomAfter(sync.joinRoom(code)).then(() => setCode('')), { name: 'join' });
  };

  return (
    <>
      <Field
        unlabelled
        label={t('join.field')}
        placeholder={t('join.field')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        value={code}
        onChangeText={(typed) => {
          setCode(typed);
          task.clearError();
        }}
        onSubmitEditing={join}
        error={task.error}
        accessory={
          <IconButton
            icon="arrow-forward"
            size={20}
            label={t('join.action')}
            disabled={blank}
            busy={task.waitingFor === 'join'}
            onPress={join}
          />
        }
      />
      {task.error && length !== INVITE_CODE_LENGTH && (
        <Hint>{t('join.miscount', { wanted: INVITE_CODE_LENGTH, length })}</Hint>
      )}
    </>
  );
}
