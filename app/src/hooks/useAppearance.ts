import AsyncStorage from '@react-native-async-storage/async-storage';
import { colorScheme } from 'nativewind';
import { useLayoutEffect } from 'react';
import { Platform, useColorScheme } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const APPEARANCE_LABELS = { system: 'Automatic', light: 'Light', dark: 'Dark' };
export type Appearance = keyof typeof APPEARANCE_LABELS;

/** It belongs to the device, and outlives any session. */
export const useAppearance = create<{
  appearance: Appearance;
  choose: (appearance: Appearance) => void;
}>()(
  persist((set) => ({ appearance: 'system', choose: (appearance) => set({ appearance }) }), {
    name: 'appearance',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function useAppliedAppearance(): void {
  const { appearance } = useAppearance();
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  // A phone follows "system" by itself; on the web NativeWind must be told which that is.
  const applied = appearance === 'system' && Platform.OS === 'web' ? system : appearance;
  useLayoutEffect(() => colorScheme.set(applied), [applied]);
}
