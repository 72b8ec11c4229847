import NetInfo from '@react-native-community/netinfo';
import { device } from './device';
import { watchNetwork } from './network';

test('secrets are kept under names that SecureStore accepts, and names stay apart', async () => {
  const names = ['porchlight/1/https%3A%2F%2Fa.org/key@1', 'a/b', 'a_47_b'];
  for (const name of names) await device.secrets.set(name, name);
  expect(await Promise.all(names.map(device.secrets.get))).toEqual(names);
  await device.secrets.remove('a/b');
  expect(await device.secrets.get('a/b')).toBeNull();
});

test('a key outlasts a restart, and opens nobody else’s entries', async () => {
  const plain = new Uint8Array([1, 2, 3]);
  const sealed = await (await device.crypto.cipherFor('key@avery')).seal(plain);
  expect(await (await device.crypto.cipherFor('key@avery')).open(sealed)).toEqual(plain);
  await expect((await device.crypto.cipherFor('key@blake')).open(sealed)).rejects.toThrow();
});

test('NetInfo asks our own server, and an unknown state counts as connected', () => {
  const heard = jest.fn();
  watchNetwork('https://porchlight.example.org', heard);
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://porchlight.example.org/api/health' }),
  );
  const [report] = NetInfo.addEventListener.mock.lastCall;
  for (const isConnected of [null, false, true]) report({ isConnected });
  expect(heard.mock.calls.flat()).toEqual([true, false, true]);
});
