import type Ionicons from '@expo/vector-icons/Ionicons';
import type { CSSProperties, ReactNode } from 'react';
import type { ViewProps, ViewStyle } from 'react-native';
import type { ColorName } from '../theme';
import type { Press } from './doubleTap';

type AriaProp = Extract<keyof ViewProps, 'role' | `aria-${string}`>;

export interface BoxProps extends Pick<ViewProps, AriaProp | 'accessible' | 'collapsable'> {
  className?: string;
  /** Only what a phone and a browser both read. */
  style?: Pick<ViewStyle & CSSProperties, keyof ViewStyle & keyof CSSProperties>;
  children?: ReactNode;
}

export interface TapBoxProps extends Omit<BoxProps, 'accessible' | 'collapsable'> {
  onPress: (press: Press) => void;
}

export interface PlainButtonProps extends TapBoxProps {
  disabled?: boolean;
}

export interface GlyphProps {
  name: keyof typeof Ionicons.glyphMap;
  size: number;
  color: ColorName;
}
