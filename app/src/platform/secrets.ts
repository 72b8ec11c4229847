import * as SecureStore from 'expo-secure-store';
import type { Secrets } from './device.types';

// A sync that is under way when the screen locks must still be able to store its new token.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// Keys may hold only letters, digits, ".", "-" and "_".
const keyFor = (name: string) => name.replace(/[^a-z\d.-]/gi, (sign) => `_${sign.charCodeAt(0)}_`);

export const secrets: Secrets = {
  get: (name) => SecureStore.getItemAsync(keyFor(name), OPTIONS),
  set: (name, value) => SecureStore.setItemAsync(keyFor(name), value, OPTIONS),
  remove: (name) => SecureStore.deleteItemAsync(keyFor(name), OPTIONS),
};
