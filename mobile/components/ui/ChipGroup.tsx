import type { ReactNode } from 'react';
import type { Tone } from '@/constants/theme';
import { Chip } from './Chip';
import { WrapRow } from './WrapRow';

interface Props<Value> {
  /** Read by screen readers. */
  label: string;
  options: { value: Value; label: string; tone?: Tone }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A single choice, such as a list filter. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <WrapRow role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          tone={option.tone}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </WrapRow>
  );
}
