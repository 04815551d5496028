import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { usePalette, useScheme } from '@/theme';
import { calendarDate } from '@/utils/dates';

export interface DatePickerProps {
  label: string;
  /** `yyyy-mm-dd`, as is the date picked. */
  initial: string;
  /** Undefined while the web's field holds no whole date. */
  onPick: (date: string | undefined) => void;
  onClose: () => void;
  onCancel: () => void;
}

/** A calendar in place on iOS, and a dialog on Android. */
export function DatePicker(props: DatePickerProps): ReactNode {
  const { label, initial, onPick, onClose, onCancel } = props;
  const { i18n } = useTranslation();
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      locale={i18n.language}
      themeVariant={useScheme()}
      accentColor={usePalette().action}
      value={parseISO(initial)}
      onValueChange={(_event, date) => {
        onClose();
        onPick(calendarDate(date));
      }}
      onDismiss={onCancel}
    />
  );
}
