import * as Location from 'expo-location';
import { currentPosition } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const askPermission = Location.requestForegroundPermissionsAsync as jest.Mock;
const readPosition = Location.getCurrentPositionAsync as jest.Mock;

beforeEach(() => {
  askPermission.mockResolvedValue({ granted: true });
  readPosition.mockReset();
});
afterEach(() => jest.useRealTimers());

test('gives the position and how exact it is', async () => {
  readPosition.mockResolvedValue({ coords: { latitude: 38, longitude: -121, accuracy: 8 } });
  expect(await currentPosition()).toEqual({ lat: 38, lng: -121, accuracy: 8 });
});

test('reads nothing without permission', async () => {
  askPermission.mockResolvedValue({ granted: false });
  expect(await currentPosition()).toBe('denied');
  expect(readPosition).not.toHaveBeenCalled();
});

test('is unavailable when location services are off', async () => {
  readPosition.mockRejectedValue(new Error('Location services are disabled'));
  expect(await currentPosition()).toBe('unavailable');
});

test('gives up on a fix that does not come', async () => {
  jest.useFakeTimers();
  readPosition.mockReturnValue(new Promise(() => {}));
  const position = currentPosition();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await position).toBe('unavailable');
});
