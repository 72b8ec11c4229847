// The whole app on a phone-sized window, with its real styles, against the demo server.
/* global beforeAll */
import { filledIn } from '@porchlight/dev/testing/pageTour';
import { timeoutManager } from '@tanstack/react-query';
import { configure, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import axios from 'axios';
import { StyleSheet } from 'nativewind';
import { Dimensions, Linking, Platform } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';
// Under Jest, NativeWind styles no component until this is loaded.
import 'react-native-css-interop/dist/runtime/components';
import { createApp } from '../src';

export const demo = JSON.parse(process.env.DEMO_SERVER);
const App = createApp({ serverUrl: demo.url });
const styles = Platform.select({
  ios: process.env.STYLES_ios,
  android: process.env.STYLES_android,
});

configure({ asyncUtilTimeout: 30_000 });
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
StyleSheet.registerCompiled(cssToReactNativeRuntime(styles, { inlineRem: 16 }));
// An unused query waits five minutes to be dropped, which would keep Jest from ending.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval,
  clearTimeout,
  clearInterval,
});

// The server answers in its own time, and no `act` can be wrapped around that.
beforeAll(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

export const press = async (name, role = 'button') =>
  userEvent.press((await screen.findAllByRole(role, { name }))[0]);

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export function launchAt(path) {
  const link = `porchlight://${filledIn(path, demo.values)}`;
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(link);
  render(<App />);
}

export async function signIn({ email, password }) {
  launchAt('');
  await type('Email', email);
  await type('Password', password);
  await press('Sign in');
  await screen.findByRole('tab', { name: 'Profile' });
  screen.unmount();
}

export async function spareVisitOnServer() {
  const { advocate, id } = demo.spareVisits[Platform.OS];
  const headers = { Authorization: `Bearer ${advocate.accessToken}` };
  return (await axios.get(`${demo.url}/api/assignments/${id}`, { headers })).data;
}
