import { foldText } from '@meeting/core';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Field } from '@/components/controls';
import { Confirm } from '@/components/sheet';
import { useGoTo } from '@/hooks/useGoTo';
import { useRoom } from '@/hooks/useRoom';
import { hasKeyboard } from '@/platform/keys';
import { sync } from '@/stores/sync';

export function DeleteRoomSheet(): ReactNode {
  const { t } = useTranslation();
  const { id, title } = useRoom((copy) => copy.room);
  const goTo = useGoTo();
  const [typed, setTyped] = useState('');
  const field = useRef<TextInput>(null);
  // `autoFocus` comes too early: the menu, as it closes, hands the focus back to its button.
  useEffect(() => {
    if (hasKeyboard()) field.current?.focus();
  }, []);
  return (
    <Confirm
      danger
      title={t('room.deleteTitle')}
      body={t('room.deleteBody')}
      label={t('room.delete')}
      disabled={foldText(typed) !== foldText(title)}
      onConfirm={() => goTo.roomsAfter(sync.deleteRoom(id, typed), id)}
    >
      {(confirm) => (
        <Field
          ref={field}
          label={t('room.deleteField', { title })}
          autoCapitalize="none"
          autoCorrect={false}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={hasKeyboard() ? confirm : undefined}
        />
      )}
    </Confirm>
  );
}
