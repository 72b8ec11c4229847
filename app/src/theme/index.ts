import { createContext, use } from 'react';
import palette from './palette.json';

export type ColorName = keyof typeof palette.light;

/** What a status or a message means. Each has a text colour and a tint that it reads well on. */
export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'muted';

export const TINT_CLASSES: Record<Tone, string> = {
  accent: 'bg-accent-tint',
  success: 'bg-success-tint',
  warning: 'bg-warning-tint',
  danger: 'bg-danger-tint',
  muted: 'bg-fill',
};

// NativeWind's hook never lets go of a component that has called it, so only the root does.
export const IsDarkContext = createContext(false);

export const useIsDark = () => use(IsDarkContext);

/** Colour values, for the props that cannot take a class. */
export function usePalette(): Record<ColorName, string> {
  return palette[useIsDark() ? 'dark' : 'light'];
}
