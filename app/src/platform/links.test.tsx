import { Linking, Platform } from 'react-native';
import { openDialer, openDirections } from './links';

const openURL = jest.spyOn(Linking, 'openURL');
const number = { shown: '202-555-0100 ext. 12', dialed: '2025550100,12' };
const directionsTo = (place) =>
  Platform.OS === 'ios' ? `https://maps.apple.com/?daddr=${place}&dirflg=d` : `geo:0,0?q=${place}`;

beforeEach(() => void openURL.mockResolvedValue(true));

test('the dialer pauses before an extension', async () => {
  expect(await openDialer(number)).toBe(true);
  expect(openURL).toHaveBeenLastCalledWith('tel:2025550100,12');
});

test('the device’s own maps app gets a pin, or an address as plain text', async () => {
  await openDirections({ lat: 38.5, lng: -121.25 });
  expect(openURL).toHaveBeenLastCalledWith(directionsTo('38.5,-121.25'));
  await openDirections('12 Elm & Oak #4');
  expect(openURL).toHaveBeenLastCalledWith(directionsTo('12%20Elm%20%26%20Oak%20%234'));
});

test('a device with no dialer or maps app says so', async () => {
  openURL.mockRejectedValue(new Error('No activity found'));
  expect(await openDialer(number)).toBe(false);
  await expect(openDirections('12 Elm')).rejects.toThrow('No maps app opened');
});
