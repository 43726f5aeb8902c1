import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { DateTimePickerEvent } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { InputButton } from '@/components/ui/InputButton';
import { colors } from '@/constants/theme';
import { formatDate, formatTime } from '@/services/dateFormats';
import type { DateTimeInputProps } from './types/deviceAdapters';

/** Android opens a dialog. iOS expands a calendar or a time wheel under the button. */
export function DateTimeInput({
  accessibilityLabel,
  mode,
  value,
  onChange,
}: DateTimeInputProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const isDate = mode === 'date';
  const modeIcon = isDate ? 'calendar-outline' : 'time-outline';
  const formatValue = isDate ? formatDate : formatTime;

  function reportSelection(event: DateTimePickerEvent, selectedValue?: Date): void {
    // A dismissal passes a date too.
    if (event.type === 'set' && selectedValue) onChange(selectedValue);
  }

  function togglePicker(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({ mode, value, is24Hour: true, onChange: reportSelection });
    } else {
      setIsExpanded(!isExpanded);
    }
  }

  return (
    <View>
      <InputButton
        label={accessibilityLabel}
        text={formatValue(value.toISOString())}
        icon={isExpanded ? 'chevron-up-outline' : modeIcon}
        onPress={togglePicker}
      />
      {isExpanded && (
        <DateTimePicker
          mode={mode}
          value={value}
          display={isDate ? 'inline' : 'spinner'}
          // The locale selects a 24-hour wheel. The library supports it only for the spinner.
          locale={isDate ? undefined : 'en-GB'}
          themeVariant="light"
          accentColor={colors.primary}
          onChange={reportSelection}
          style={styles.picker}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center', maxWidth: '100%' } });
