import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { colors, fontSizes, spacing, targetSizes } from '@/constants/theme';
import { Field, inputStyles } from './Field';
import type { FieldProps } from './Field';
import { InputButton } from './InputButton';

export interface ChoiceOption {
  value: string;
  label: string;
}

export interface ChoiceFieldProps extends FieldProps {
  options: ChoiceOption[];
  /** A value that matches no option shows `placeholder`. */
  value: string;
  onChange: (value: string) => void;
  placeholder?: string;
}

/** The native picker. The iOS wheel is 216 pt high, so it opens under a button. */
export function ChoiceField({
  options,
  value,
  onChange,
  placeholder = 'Choose…',
  ...fieldProps
}: ChoiceFieldProps): ReactNode {
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const { label } = fieldProps;
  const isInvalid = Boolean(fieldProps.errorMessage);
  const selectedOption = options.find((option) => option.value === value);
  // Without a matching item, the picker shows its first one as selected and emits no event.
  const items = (selectedOption ? options : [{ value, label: placeholder }, ...options]).map(
    (option) => <Picker.Item key={option.value} value={option.value} label={option.label} />,
  );
  const pickerProps = {
    accessibilityLabel: label,
    selectedValue: value,
    onValueChange: (selectedValue: string) => onChange(selectedValue),
  };

  if (Platform.OS === 'ios') {
    return (
      <Field {...fieldProps}>
        <InputButton
          label={label}
          text={selectedOption?.label ?? placeholder}
          icon={isWheelOpen ? 'chevron-up-outline' : 'chevron-down-outline'}
          isInvalid={isInvalid}
          onPress={() => setIsWheelOpen(!isWheelOpen)}
        />
        {isWheelOpen && (
          <Picker {...pickerProps} numberOfLines={2} itemStyle={styles.wheelItem}>
            {items}
          </Picker>
        )}
      </Field>
    );
  }
  return (
    <Field {...fieldProps}>
      <View style={[inputStyles.frame, isInvalid && inputStyles.invalid]}>
        <Picker {...pickerProps} prompt={label} style={styles.picker}>
          {items}
        </Picker>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  picker: {
    flex: 1,
    minWidth: 0,
    minHeight: targetSizes.standard,
    paddingHorizontal: spacing.sm,
    borderWidth: 0,
    backgroundColor: colors.surface,
    fontSize: fontSizes.body,
    color: colors.text,
  },
  wheelItem: { fontSize: fontSizes.body, color: colors.text },
});
