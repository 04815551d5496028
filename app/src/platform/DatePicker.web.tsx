import type { ReactNode } from 'react';
import { RADIUS, SIZE, usePalette } from '@/theme';
import type { DatePickerProps } from './DatePicker';

export function DatePicker({ label, initial, onPick }: DatePickerProps): ReactNode {
  const { text, outline } = usePalette();
  return (
    <input
      type="date"
      aria-label={label}
      autoFocus
      min="2000-01-01"
      max="9999-12-31"
      defaultValue={initial}
      onChange={({ target }) => target.value && target.validity.valid && onPick(target.value)}
      style={{
        boxSizing: 'border-box',
        height: SIZE.control,
        padding: '0 14px',
        border: `1px solid ${outline}`,
        borderRadius: RADIUS.control,
        background: 'none',
        color: text,
        font: '16px Lexend_400Regular, sans-serif',
      }}
    />
  );
}
