import { foldText } from '@meeting/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/controls';
import { Confirm } from '@/components/sheet';
import { useGoTo } from '@/hooks/useGoTo';
import { useRoom } from '@/hooks/useRoom';
import { sync } from '@/stores/sync';

export function DeleteRoomSheet(): ReactNode {
  const { t } = useTranslation();
  const { id, title } = useRoom((copy) => copy.room);
  const goTo = useGoTo();
  const [typed, setTyped] = useState('');
  return (
    <Confirm
      danger
      title={t('room.deleteTitle')}
      body={t('room.deleteBody')}
      label={t('room.delete')}
      disabled={foldText(typed) !== foldText(title)}
      onConfirm={() => sync.deleteRoom(id, typed).then(goTo.rooms)}
    >
      <Field
        label={t('room.deleteField', { title })}
        autoCapitalize="none"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
    </Confirm>
  );
}
