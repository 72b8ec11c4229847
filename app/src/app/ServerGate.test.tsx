import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { Linking } from 'react-native';
import { demo, press, type } from '../../test/phone';
import { createApp } from './createApp';

const { url, logins } = demo;
const App = createApp({});

jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(null);
beforeEach(() => AsyncStorage.clear());

async function connectTo(address) {
  await type('Server address', address);
  await press('Connect');
}

test('a phone build with no server asks once, and the answer can be changed', async () => {
  render(<App />);
  await connectTo(`${url}/reset?invited=yes`);
  await screen.findByText(url);

  screen.unmount();
  render(<App />);
  await press('Change server');
  expect(await screen.findByLabelText('Server address')).toHaveDisplayValue(url);
  await press('Cancel');

  await type('Email', logins.advocate.email);
  await type('Password', logins.advocate.password);
  await press('Sign in');
  expect(await screen.findByRole('tab', { name: 'Profile' })).toBeOnTheScreen();
});

test('an address where something else answers is not kept', async () => {
  const other = createServer((_, reply) => reply.end('<h1>Guest Wi-Fi</h1>'));
  await once(other.listen(0, '127.0.0.1').unref(), 'listening');
  render(<App />);
  await connectTo(`http://127.0.0.1:${other.address().port}`);
  await screen.findByRole('button', { name: 'Connect', busy: false });
  expect(await screen.findByText(/No Porchlight server answered/)).toBeOnTheScreen();
  expect(await AsyncStorage.getItem('serverAddress')).toBeNull();
  other.close();
});
