import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, useEffect, useState } from 'react';
import { assertServerAnswers } from '../../services/accountService';

const STORAGE_KEY = 'serverAddress';

/** Null in a browser, and in a build that came with its server's address. */
export const ChosenServerContext = createContext<{ address: string; change: () => void } | null>(
  null,
);

/** The address typed on this phone: undefined while it is being read, and null if there is none. */
export function useServerAddress() {
  const [address, setAddress] = useState<string | null>();
  useEffect(() => {
    AsyncStorage.getItem(STORAGE_KEY).then(setAddress, () => setAddress(null));
  }, []);

  async function choose(chosen: string) {
    await assertServerAnswers(chosen);
    await AsyncStorage.setItem(STORAGE_KEY, chosen);
    setAddress(chosen);
  }
  return { address, choose };
}
