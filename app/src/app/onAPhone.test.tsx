import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  BackHandler,
  DeviceEventEmitter,
  PixelRatio,
  Platform,
  StatusBar,
} from 'react-native';
import { demo, launchAt, press, signIn, spareVisitOnServer, type } from '../../test/phone';
import palette from '../theme/palette.json';

const isIos = Platform.OS === 'ios';
const { advocate, id, otherId } = demo.spareVisits[Platform.OS];

beforeAll(() => signIn(advocate));

async function chooseIllness() {
  if (isIos) await press('Absence reason, Choose…');
  const picker = screen.getByLabelText('Absence reason');
  if (isIos) fireEvent(picker, 'change', { nativeEvent: { newValue: 'illness', newIndex: 1 } });
  else fireEvent(picker, 'select', { nativeEvent: { position: 1 } });
}

async function pick(label, date) {
  if (!isIos) await press(new RegExp(`^${label}`));
  const picker = isIos
    ? screen.getByLabelText(label).props
    : DateTimePickerAndroid.open.mock.lastCall[0];
  act(() => picker.onValueChange({}, date));
}

test('an outcome goes from the phone’s own pickers to the server', async () => {
  launchAt(`assignments/${id}`);
  await press('Complete');
  await press('Yes', 'radio');
  await press('Save');
  expect(await screen.findByLabelText('Person contacted')).toHaveProp('aria-invalid', true);
  const spoken = AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls;
  expect(spoken.map(([words]) => words.split(':')[0])).toEqual(
    isIos ? ['Person contacted', 'Absence reason'] : [],
  );

  await type('Person contacted', 'Mother');
  await chooseIllness();
  await type('Notes', 'Fever since Monday 🤒');
  await pick('Attempt date and time: date', new Date(2025, 0, 15, 12));
  await pick('Attempt date and time: time', new Date(2020, 0, 15, 16, 5));
  await press('Save');

  expect(await screen.findByText('Outcome saved')).toBeOnTheScreen();
  expect(await screen.findByText('Fever since Monday 🤒')).toBeOnTheScreen();
  await waitFor(async () => expect((await spareVisitOnServer()).status).toBe('completed'));
  screen.unmount();
  expect((await spareVisitOnServer()).attempts).toMatchObject([
    {
      personContacted: 'Mother',
      absenceReason: 'illness',
      notes: 'Fever since Monday 🤒',
      at: '2025-01-16T00:05:00.000Z',
    },
  ]);
});

test('the Back button leaves a form, and what was typed is there on coming back', async () => {
  const listening = jest.spyOn(BackHandler, 'addEventListener');
  launchAt(`assignments/${otherId}`);
  await press('Complete');
  await type('Notes', 'Side door');
  await act(async () => listening.mock.lastCall[1]());
  expect(screen.queryByLabelText('Notes')).toBeNull();

  await press(/Complete|draft/);
  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Side door');
});

test('the list’s title makes way for a search while the keyboard is up', async () => {
  const keyboard = (event) =>
    act(async () =>
      DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 400, height: 300 } }),
    );
  const title = () => screen.queryByRole('heading', { name: 'Assignments' });
  launchAt('');
  await waitFor(() => expect(title()).toBeVisible());
  await keyboard('keyboardDidShow');
  expect(title()).toBeVisible();
  fireEvent(screen.getByLabelText('Search assignments'), 'focus');
  expect(title()).toBeNull();
  expect(screen.getByLabelText('Search assignments')).toBeVisible();
  await keyboard('keyboardDidHide');
  expect(title()).toBeVisible();
});

test('with large text a column asks for more room, so that its row wraps', async () => {
  const fontScale = jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(2);
  launchAt('');
  expect(await screen.findByRole('radio', { name: /Home visits/i })).toHaveStyle({
    flexBasis: 128,
  });
  fontScale.mockRestore();
});

test.each([
  ['Dark', palette.dark, 'light-content'],
  ['Light', palette.light, 'dark-content'],
])('the %s theme reaches the text and the status bar', async (name, { ink }, barStyle) => {
  launchAt('profile');
  await press(/^Appearance/);
  await press(name, 'radio');
  expect(screen.getByRole('heading', { name: 'Profile' })).toHaveStyle({
    color: ink.toLowerCase(),
    fontFamily: 'Inter_700Bold',
    fontSize: 30,
  });
  expect(screen.UNSAFE_getByType(StatusBar).props).toMatchObject({ barStyle });
});
