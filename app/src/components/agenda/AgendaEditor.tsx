import { LIMITS } from '@meeting/core';
import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Button, Column, Field, Hint, IconButton, Row, Section, Text } from '@/components/controls';
import { useTextProblem } from '@/hooks/useTextField';
import { randomId } from '@/platform/randomId';
import { scaled } from '@/theme';
import { filledItems, readMinutes, type AgendaDraftItem } from '@/utils/agendaDraft';

export const blankItem = (): AgendaDraftItem => ({ key: randomId(), title: '', minutes: '' });

interface RowProps {
  item: AgendaDraftItem;
  number: number;
  total: number;
  required: boolean;
  autoFocus: boolean;
  titleRef: Ref<TextInput>;
  onChange: (item: AgendaDraftItem) => void;
  onMove: (by: number) => void;
  onRemove: () => void;
  onEnter: () => void;
}

function ItemFields({ titleRef, ...props }: RowProps): ReactNode {
  const { item, number, total, required, autoFocus, onChange, onMove, onRemove, onEnter } = props;
  const { t } = useTranslation();
  const badMinutes = Number.isNaN(readMinutes(item.minutes));
  const tool = { size: 18, colour: 'quiet' } as const;
  return (
    <Column gap={0}>
      <Row gap={0} style={styles.tools}>
        <Text variant="small" colour="quiet" style={styles.number}>
          {t('roomForm.item', { number })}
        </Text>
        <IconButton
          {...tool}
          icon="arrow-up"
          label={t('roomForm.moveUp', { number })}
          disabled={number === 1}
          onPress={() => onMove(-1)}
        />
        <IconButton
          {...tool}
          icon="arrow-down"
          label={t('roomForm.moveDown', { number })}
          disabled={number === total}
          onPress={() => onMove(1)}
        />
        <IconButton
          {...tool}
          icon="trash-outline"
          label={t('roomForm.remove', { number })}
          disabled={total === 1}
          onPress={onRemove}
        />
      </Row>
      <Row wrap style={styles.fields}>
        <Column style={styles.topic}>
          <Field
            unlabelled
            label={t('roomForm.item', { number })}
            placeholder={t('roomForm.itemPlaceholder')}
            ref={titleRef}
            autoFocus={autoFocus}
            value={item.title}
            onChangeText={(title) => onChange({ ...item, title })}
            onSubmitEditing={onEnter}
            error={useTextProblem('agendaTitle', item.title, required)}
          />
        </Column>
        <View style={styles.minutes}>
          <Field
            unlabelled
            label={t('roomForm.itemMinutes', { number })}
            placeholder={t('roomForm.minutes')}
            inputMode="numeric"
            value={item.minutes}
            onChangeText={(minutes) => onChange({ ...item, minutes })}
            onSubmitEditing={onEnter}
            error={badMinutes ? t('roomForm.minutesProblem', { max: LIMITS.durationMin }) : null}
          />
        </View>
      </Row>
    </Column>
  );
}

interface Props {
  items: AgendaDraftItem[];
  onChange: (items: AgendaDraftItem[]) => void;
  /** True once saving was tried, when missing titles are pointed out. */
  checked: boolean;
  firstFieldRef: Ref<TextInput>;
}

export function AgendaEditor({ items, onChange, checked, firstFieldRef }: Props): ReactNode {
  const { t } = useTranslation();
  const [addedKey, setAddedKey] = useState<string>();
  const full = items.length >= LIMITS.agendaItems;
  const filled = filledItems(items);

  const without = (item: AgendaDraftItem): AgendaDraftItem[] =>
    items.filter((other) => other !== item);
  const place = (item: AgendaDraftItem, index: number): void => {
    const others = without(item);
    onChange([...others.slice(0, index), item, ...others.slice(index)]);
  };
  const addAt = (index: number): void => {
    if (full) return;
    const item = blankItem();
    setAddedKey(item.key);
    place(item, index);
  };

  return (
    <Section title={t('agenda.title')} gap={4}>
      {items.map((item, index) => (
        <ItemFields
          key={item.key}
          item={item}
          number={index + 1}
          total={items.length}
          required={checked && filled.includes(item)}
          titleRef={index === 0 ? firstFieldRef : null}
          autoFocus={item.key === addedKey}
          onChange={(changed) => onChange(items.map((other) => (other === item ? changed : other)))}
          onMove={(by) => place(item, index + by)}
          onRemove={() => onChange(without(item))}
          onEnter={() => addAt(index + 1)}
        />
      ))}
      {full ? (
        <Hint>{t('roomForm.full', { max: LIMITS.agendaItems })}</Hint>
      ) : (
        <Button
          variant="plain"
          colour="action"
          icon="add"
          label={t('roomForm.add')}
          onPress={() => addAt(items.length)}
          style={styles.add}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  tools: { marginRight: -8 },
  number: { flex: 1 },
  fields: { alignItems: 'flex-start' },
  topic: { flexGrow: 1, flexShrink: 1, flexBasis: scaled(150) },
  minutes: { width: scaled(104) },
  add: { alignSelf: 'flex-start', marginTop: 4, marginLeft: -10 },
});
