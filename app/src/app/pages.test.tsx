import { filledIn, PAGE_TOUR } from '@porchlight/dev/testing/pageTour';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { demo, launchAt, signIn } from '../../test/phone';
import { PAGES } from './routes';

test('the tour leaves out no page', () => {
  const toured = Object.values(PAGE_TOUR).flatMap((stops) => stops.map(([name]) => name));
  expect(new Set(toured)).toEqual(new Set(Object.keys(PAGES)));
});

describe.each(Object.entries(PAGE_TOUR))('%s', (role, stops) => {
  const login = demo.logins[role];
  beforeAll(async () => {
    await AsyncStorage.clear();
    if (login) await signIn(login);
  });

  test.each(stops)('%s opens from a link to /%s', async (_, path, words) => {
    launchAt(path);
    expect(
      (await screen.findAllByText(filledIn(words, demo.values), { exact: false }))[0],
    ).toBeOnTheScreen();
  });
});
