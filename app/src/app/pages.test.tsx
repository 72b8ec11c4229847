import { filledIn, PAGE_TOUR } from '@porchlight/dev/testing/pageTour';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';
import { createApp } from './createApp';
import { pagesFor } from './tabs';

const { url, logins, values } = JSON.parse(process.env.DEMO_SERVER);
const App = createApp({ serverUrl: url });

configure({ asyncUtilTimeout: 30_000 });
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

function launchAt(path) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`porchlight://${filledIn(path, values)}`);
  render(<App />);
}

async function signIn({ email, password }) {
  launchAt('');
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await screen.findByRole('tab', { name: 'Profile' });
  screen.unmount();
}

describe.each(Object.entries(PAGE_TOUR))('%s', (role, stops) => {
  beforeAll(async () => {
    await AsyncStorage.clear();
    if (logins[role]) await signIn(logins[role]);
  });

  test('the tour leaves out no page', () => {
    const { tabs, stack } = pagesFor(logins[role] && role);
    expect(new Set(stops.map(([name]) => name))).toEqual(
      new Set([...tabs, ...stack].map(([name]) => name)),
    );
  });

  test.each(stops)('%s opens from a link to /%s', async (_, path, words) => {
    launchAt(path);
    expect(
      (await screen.findAllByText(filledIn(words, values), { exact: false }))[0],
    ).toBeOnTheScreen();
  });
});
