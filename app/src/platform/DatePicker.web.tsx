import { useState, type ReactNode } from 'react';
import { RADIUS, SIZE, usePalette } from '@/theme';
import type { DatePickerProps } from './DatePicker';

export function DatePicker({ label, initial, onPick }: DatePickerProps): ReactNode {
  const { text, outline } = usePalette();
  // A new default would refill a field that is half typed.
  const [first] = useState(initial);
  return (
    <input
      type="date"
      aria-label={label}
      autoFocus
      min="2000-01-01"
      max="9999-12-31"
      defaultValue={first}
      onChange={({ target }) => onPick((target.validity.valid && target.value) || undefined)}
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
