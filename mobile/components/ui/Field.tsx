import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, targetSizes, tones } from '@/constants/theme';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  errorMessage?: string | null;
}

/** Puts a label above a control, and its hint and error below. */
export function Field({
  label,
  hint,
  errorMessage,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      {children}
      {hint !== undefined && <Text variant="secondary">{hint}</Text>}
      {errorMessage ? (
        <Text variant="label" role="alert" aria-live="polite" color={tones.fail.foreground}>
          {errorMessage}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });

/** The outline that all input controls share. */
export const inputStyles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: targetSizes.standard,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: tones.fail.foreground },
});
