import AsyncStorage from '@react-native-async-storage/async-storage';
import { deviceCrypto } from './crypto';
import type { Device } from './device.types';
import { gzip } from './gzip';
import { nextPaint } from './nextPaint';
import { secrets } from './secrets';
import { createTabs } from './tabs';

export const device: Device = {
  storage: AsyncStorage,
  secrets,
  crypto: deviceCrypto,
  gzip,
  tabs: createTabs(),
  nextPaint,
  clock: {
    now: () => Date.now(),
    after(milliseconds, callback) {
      const timer = setTimeout(callback, milliseconds);
      return () => clearTimeout(timer);
    },
  },
};
