import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, ScrollView, TextInput } from 'react-native';
import { DateField, FormScroll, SelectField } from '.';

const isIos = Platform.OS === 'ios';
const press = (name) => fireEvent.press(screen.getByRole('button', { name }), { nativeEvent: {} });

afterEach(() => jest.useRealTimers());

test('an empty date starts from the device’s day, even late in the evening', () => {
  jest.useFakeTimers({ now: new Date(2026, 2, 8, 23, 30) });
  const onChange = jest.fn();
  render(<DateField label="Due date" value="" onChange={onChange} />);
  press('Due date, Choose a date');
  if (!isIos) {
    expect(onChange).not.toHaveBeenCalled();
    const [{ value, onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;
    onValueChange({}, value);
  }
  expect(onChange.mock.calls).toEqual([['2026-03-08']]);
});

test('the date picker opens on the field’s day, and the field can be cleared', () => {
  const onChange = jest.fn();
  render(<DateField clearable label="Due date" value="2026-11-01" onChange={onChange} />);
  if (!isIos) press('Due date, Nov 1, 2026');
  const picker = isIos
    ? screen.getByLabelText('Due date').props
    : DateTimePickerAndroid.open.mock.lastCall[0];
  expect(picker).toMatchObject({ mode: 'date', value: new Date(2026, 10, 1, 12) });
  press('Clear Due date');
  expect(onChange.mock.calls).toEqual([['']]);
});

test.each([
  [0, '', null],
  [1, '0', 0],
])('choosing row %i of a picker turns its %j into %j', (row, newValue, expected) => {
  const onChange = jest.fn();
  const options = [
    { value: 0, label: 'Kindergarten' },
    { value: 1, label: 'Grade 1' },
  ];
  render(<SelectField label="Grade" options={options} value={1} onChange={onChange} />);
  if (isIos) press('Grade, Grade 1');
  fireEvent(screen.getByLabelText('Grade'), isIos ? 'change' : 'select', {
    nativeEvent: isIos ? { newValue, newIndex: row } : { position: row },
  });
  expect(onChange.mock.calls).toEqual([[expected]]);
});

test('iOS scrolls to the field being typed in only when the keyboard would cover it', () => {
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ measureLayout: (_, report) => report(16, 400, 358, 100) });
  render(<FormScroll />);
  const scroll = screen.UNSAFE_getByType(ScrollView);
  for (const height of [640, 300])
    fireEvent(scroll, 'layout', { nativeEvent: { layout: { height } } });
  expect(scroll.instance.scrollTo.mock.calls).toEqual(isIos ? [[{ y: 216, animated: false }]] : []);
});
