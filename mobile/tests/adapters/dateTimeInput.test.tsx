import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimeInput } from '@/adapters/DateTimeInput';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** 00:30 on 2 July in the tests' time zone, Europe/London. */
const VALUE = new Date('2027-07-01T23:30:00.000Z');
const onChange = jest.fn();

beforeEach(() => jest.clearAllMocks());

function renderInput(mode) {
  render(<DateTimeInput accessibilityLabel="Due" mode={mode} value={VALUE} onChange={onChange} />);
}

function pressInput() {
  fireEvent.press(screen.getByRole('button', { name: 'Due' }));
}

/** Returns the props of the platform's picker, or undefined when it is not open. */
function findPickerProps() {
  return Platform.OS === 'android'
    ? DateTimePickerAndroid.open.mock.lastCall?.[0]
    : screen.UNSAFE_queryByType(DateTimePicker)?.props;
}

it.each([
  ['date', '2 Jul 2027'],
  ['time', '00:30'],
])('shows the local %s', (mode, expectedText) => {
  renderInput(mode);

  expect(screen.getByRole('button', { name: 'Due' })).toHaveTextContent(expectedText);
});

it('opens no picker until pressed', () => {
  renderInput('date');

  expect(findPickerProps()).toBeUndefined();
});

it.each(['date', 'time'])('opens the %s picker at the current value', (mode) => {
  renderInput(mode);

  pressInput();

  expect(findPickerProps()).toMatchObject({ mode, value: VALUE });
});

it('reports the selected value', () => {
  const selectedValue = new Date('2027-07-08T23:30:00.000Z');
  renderInput('date');
  pressInput();

  findPickerProps().onChange({ type: 'set' }, selectedValue);

  expect(onChange.mock.calls).toEqual([[selectedValue]]);
});

it('ignores the date that a dismissal passes', () => {
  renderInput('date');
  pressInput();

  findPickerProps().onChange({ type: 'dismissed' }, VALUE);

  expect(onChange).not.toHaveBeenCalled();
});

if (Platform.OS === 'ios') {
  it('collapses the picker on a second press', () => {
    renderInput('date');
    pressInput();

    pressInput();

    expect(findPickerProps()).toBeUndefined();
  });
} else {
  it('does not mount the picker component, which would reopen its dialog on each render', () => {
    renderInput('date');

    pressInput();

    expect(screen.UNSAFE_queryByType(DateTimePicker)).toBeNull();
  });
}
