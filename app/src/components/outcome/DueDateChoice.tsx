import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Choice, Column } from '@/components/controls';
import { useDates, useToday } from '@/hooks/useDates';
import { DatePicker } from '@/platform/DatePicker';
import { daysAfter } from '@/utils/dates';

interface Props {
  value: string | null;
  onChange: (date: string | null) => void;
}

export function DueDateChoice({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const today = useToday();
  const [picking, setPicking] = useState(false);

  const presets = [
    { value: null, label: t('outcome.noDate') },
    { value: today, label: t('time.today') },
    { value: daysAfter(today, 1), label: t('outcome.tomorrow') },
    { value: daysAfter(today, 7), label: t('outcome.nextWeek') },
  ];
  const picked = presets.some((preset) => preset.value === value) ? null : value;

  return (
    <Column>
      <Choice
        label={t('outcome.dueDate')}
        options={presets}
        value={value}
        onChange={(date) => {
          setPicking(false);
          onChange(date);
        }}
      >
        <Chip
          icon="calendar-outline"
          label={picked ? dates.weekdayDate(picked) : t('outcome.pickDate')}
          chosen={picked !== null}
          onPress={() => setPicking(!picking)}
        />
      </Choice>
      {picking && (
        <DatePicker
          label={t('outcome.pickDate')}
          initial={value ?? today}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </Column>
  );
}
