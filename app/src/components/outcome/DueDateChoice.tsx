import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Choice, Column, ErrorText } from '@/components/controls';
import { useDates, useToday } from '@/hooks/useDates';
import { DatePicker } from '@/platform/DatePicker';
import { daysAfter } from '@/utils/dates';

/** Null is no date, and undefined one that is half typed. */
export type DueDateDraft = string | null | undefined;

interface Props {
  value: DueDateDraft;
  onChange: (date: DueDateDraft) => void;
  error: string | null;
}

export function DueDateChoice({ value, onChange, error }: Props): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const today = useToday();
  /** While the picker shows: the date to go back to if it is cancelled. */
  const [picking, setPicking] = useState<{ before: DueDateDraft } | null>(null);

  const presets = [
    { value: null, label: t('outcome.noDate') },
    { value: today, label: t('time.today') },
    { value: daysAfter(today, 1), label: t('outcome.tomorrow') },
    { value: daysAfter(today, 7), label: t('outcome.nextWeek') },
  ];
  const isPicked = picking !== null || !presets.some((preset) => preset.value === value);
  const startPicking = (): void => {
    setPicking({ before: value });
    // The date that the picker shows is the one that Save stores.
    onChange(value ?? today);
  };

  return (
    <Column>
      <Choice
        label={t('outcome.dueDate')}
        options={presets}
        value={isPicked ? undefined : value}
        onChange={(date) => {
          setPicking(null);
          onChange(date);
        }}
      >
        <Chip
          icon="calendar-outline"
          label={isPicked && value ? dates.weekdayDate(value) : t('outcome.pickDate')}
          chosen={isPicked}
          onPress={picking ? () => setPicking(null) : startPicking}
        />
      </Choice>
      {picking && (
        <DatePicker
          label={t('outcome.pickDate')}
          initial={value ?? today}
          onPick={onChange}
          onClose={() => setPicking(null)}
          onCancel={() => {
            setPicking(null);
            onChange(picking.before);
          }}
        />
      )}
      <ErrorText>{error}</ErrorText>
    </Column>
  );
}
