import { act, waitFor } from '@testing-library/react-native';
import { getCurrentPositionAsync } from 'expo-location';
import { Platform } from 'react-native';
import { demo, launchAt, press, signIn, spareVisitOnServer } from '../../test/phone';

jest.mock('expo-location', () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: async () => ({ granted: true }),
  getCurrentPositionAsync: jest.fn(),
}));

const { advocate, id } = demo.spareVisits[Platform.OS];

const studentOnServer = async () => (await spareVisitOnServer()).student;

/** Returns a function that lets the position arrive. */
async function askForPin() {
  let arrive;
  getCurrentPositionAsync.mockReturnValue(new Promise((resolve) => (arrive = resolve)));
  await press(/^Set the pin/);
  await press('Set pin here');
  return (latitude) =>
    act(async () => arrive({ coords: { latitude, longitude: -120.42, accuracy: 8 } }));
}

test('a position sets the pin, unless it arrives after Cancel', async () => {
  await signIn(advocate);
  const { version } = await studentOnServer();
  launchAt(`assignments/${id}`);
  const arriveLate = await askForPin();
  await press('Cancel');
  await arriveLate(43.6);

  const arrive = await askForPin();
  await arrive(43.61);
  await waitFor(async () =>
    expect(await studentOnServer()).toMatchObject({ lat: 43.61, version: version + 1 }),
  );
});
