import DateTimePicker from '@react-native-community/datetimepicker';
import { mockAndroidDialogDateChange } from '@react-native-community/datetimepicker/jest';
import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { pressButton } from './interactions';
import { advanceTime } from './renderApp';

// These functions emit the events of the native views, so the libraries' own JavaScript runs.

function getOptionIndex(nativePicker, optionLabel) {
  const index = nativePicker.props.items.findIndex((item) => item.label === optionLabel);
  if (index === -1) throw new Error(`Picker has no such item: label=${optionLabel}`);
  return index;
}

async function chooseAndroidOption(label, optionLabel) {
  const dialog = screen.getByLabelText(label);
  fireEvent(dialog, 'select', { nativeEvent: { position: getOptionIndex(dialog, optionLabel) } });
  await advanceTime();
}

async function chooseIosOption(label, optionLabel) {
  await pressButton(label);
  const wheel = screen.UNSAFE_getByType(Picker).findByType('RNCPicker');
  const newIndex = getOptionIndex(wheel, optionLabel);
  fireEvent(wheel, 'change', {
    nativeEvent: { newIndex, newValue: wheel.props.items[newIndex].value },
  });
  await pressButton(label);
}

export const chooseOption = Platform.OS === 'android' ? chooseAndroidOption : chooseIosOption;

/** `localDateTime` is ISO 8601 without an offset. */
export async function chooseDateTime(label, localDateTime) {
  const date = new Date(localDateTime);
  if (Platform.OS === 'android') {
    mockAndroidDialogDateChange(date);
    await pressButton(label);
    return;
  }
  await pressButton(label);
  const nativePicker = screen.UNSAFE_getByType(DateTimePicker).findByType('RNDateTimePicker');
  fireEvent(nativePicker, 'change', { nativeEvent: { timestamp: date.getTime() } });
  await pressButton(label);
}
