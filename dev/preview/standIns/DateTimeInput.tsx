import { format, isValid, parseISO } from 'date-fns';
import type { CSSProperties, ReactNode } from 'react';
import type { DateTimeInputProps } from '@/adapters/types/deviceAdapters';
import { colors, fontSizes, radii, spacing, targetSizes } from '@/constants/theme';

export function DateTimeInput({
  accessibilityLabel,
  mode,
  value,
  onChange,
}: DateTimeInputProps): ReactNode {
  const parts = { date: format(value, 'yyyy-MM-dd'), time: format(value, 'HH:mm') };

  function changePart(text: string): void {
    const newParts = { ...parts, [mode]: text };
    const newValue = parseISO(`${newParts.date}T${newParts.time}`);
    if (text !== '' && isValid(newValue)) onChange(newValue);
  }

  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      value={parts[mode]}
      onChange={(event) => changePart(event.target.value)}
      style={inputStyle}
    />
  );
}

const inputStyle: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: targetSizes.standard,
  padding: spacing.md,
  border: `1px solid ${colors.inputBorder}`,
  borderRadius: radii.input,
  font: `${fontSizes.body}px system-ui, sans-serif`,
  color: colors.text,
};
