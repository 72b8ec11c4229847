import Ionicons from '@expo/vector-icons/Ionicons';
import type { JSXElementConstructor } from 'react';
import { Pressable, View } from 'react-native';
import { usePalette } from '../theme';
import { isStrayTap } from './doubleTap';
import type { BoxProps, GlyphProps, PlainButtonProps, TapBoxProps } from './plain.types';

/**
 * A View that is neither measured nor dragged. To hold an `absolute` child, or to lie over an
 * `absolute` sibling, it needs the class `relative`.
 */
export const Box: JSXElementConstructor<BoxProps> = View;

/** A Box that takes taps and clicks. The keyboard and screen readers need a control inside it. */
export function TapBox({ onPress, ...props }: TapBoxProps) {
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={(press) => isStrayTap(press) || onPress(press)}
      {...props}
    />
  );
}

export const PlainButton: JSXElementConstructor<PlainButtonProps> = Pressable;

export { Text as PlainText } from 'react-native';

export function Glyph({ color, ...props }: GlyphProps) {
  return <Ionicons aria-hidden color={usePalette()[color]} {...props} />;
}
