import type { RoomInput } from '@meeting/core';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { AgendaEditor, blankItem } from '@/components/agenda/AgendaEditor';
import { Button, Column, ErrorText, Field } from '@/components/controls';
import { Confirm } from '@/components/sheet';
import { useAutoFocus } from '@/hooks/useAutoFocus';
import { useGoTo } from '@/hooks/useGoTo';
import { useTask } from '@/hooks/useTask';
import { useTextField } from '@/hooks/useTextField';
import { useUnloadWarning } from '@/platform/useUnloadWarning';
import { openSheet } from '@/stores/sheet';
import { filledItems, isSoundItem, toItemInput, type AgendaDraftItem } from '@/utils/agendaDraft';

interface Props {
  initial?: { title: string; items: AgendaDraftItem[] };
  /** Resolves with the room's id. */
  onSave: (input: RoomInput) => Promise<string>;
}

export function RoomForm({ initial, onSave }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goTo = useGoTo();
  const [opened] = useState(() => initial ?? { title: '', items: [blankItem()] });
  const { check, ...title } = useTextField('roomTitle', { initial: opened.title });
  const [items, setItems] = useState(opened.items);
  const [checked, setChecked] = useState(false);
  const saved = useRef(false);
  const firstItem = useRef<TextInput>(null);
  const autoFocus = useAutoFocus();
  const task = useTask();

  const unsaved = title.value !== opened.title || items !== opened.items;
  useUnloadWarning(unsaved);
  usePreventRemove(unsaved, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (saved.current) return leave();
    openSheet(
      <Confirm
        danger
        title={t('roomForm.discardTitle')}
        body={t('common.unsaved')}
        label={t('common.discard')}
        onConfirm={async () => leave()}
      />,
    );
  });

  const save = (): void => {
    setChecked(true);
    const agenda = filledItems(items);
    if (!check() || !agenda.every(isSoundItem)) return;
    task.run(() => onSave({ title: title.value, agenda: agenda.map(toItemInput) }), {
      onDone(roomId) {
        saved.current = true;
        goTo.room(roomId);
      },
    });
  };

  return (
    <>
      <Field
        label={t('roomForm.title')}
        placeholder={t('roomForm.titlePlaceholder')}
        autoFocus={!initial && autoFocus}
        enterKeyHint="next"
        onSubmitEditing={() => firstItem.current?.focus()}
        {...title}
      />
      <AgendaEditor items={items} onChange={setItems} checked={checked} firstFieldRef={firstItem} />
      <Column>
        <ErrorText>{task.error}</ErrorText>
        <Button variant="main" label={t('common.save')} busy={task.busy} onPress={save} />
      </Column>
    </>
  );
}
