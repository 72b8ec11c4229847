import { act, screen } from '@testing-library/react-native';
import { BackHandler, Dimensions, PixelRatio } from 'react-native';
import { demo, launchAt, press, signIn } from '../../test/phone';

const student = new RegExp(demo.values.listed);

function launchWith(fontScale) {
  Dimensions.set({ window: { width: 1180, height: 820, scale: 2, fontScale } });
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
  launchAt('');
  return screen.findAllByText(student);
}

beforeAll(() => signIn(demo.logins.advocate));

test('the table’s cells have their widths, and a status its capsule', async () => {
  await launchWith(1);
  expect(screen.getAllByText(/^Grade \d+$/)[0]).toHaveStyle({ flexBasis: 104, flexShrink: 1 });
  expect(screen.getAllByText('Assigned').at(-1)).toHaveStyle({
    alignSelf: 'flex-start',
    borderRadius: 9999,
    overflow: 'hidden',
  });
});

test('with large text the table drops columns', async () => {
  await launchWith(1.5);
  expect(screen.getByRole('button', { name: 'Sort by Due date' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Sort by Grade' })).toBeNull();
});

test('the Back button closes the open record, and only then leaves the app', async () => {
  const listening = jest.spyOn(BackHandler, 'addEventListener');
  const isBackHandled = () => act(async () => listening.mock.lastCall[1]());
  await launchWith(1);
  await press(student);
  await screen.findByLabelText('Open assignment');

  expect(await isBackHandled()).toBe(true);
  expect(screen.queryByLabelText('Open assignment')).toBeNull();
  expect(await isBackHandled()).toBe(false);
});
