import type { JSXElementConstructor } from 'react';
import { Pressable, View } from 'react-native';
import type { BoxProps, TapBoxProps } from './plain.types';

/** A View that only lays out its children, for the rows of long lists. */
export const Box: JSXElementConstructor<BoxProps> = View;

/** A Box that takes taps and clicks. The keyboard and screen readers need a control inside it. */
export function TapBox(props: TapBoxProps) {
  return <Pressable accessible={false} tabIndex={-1} {...props} />;
}

export { Text as PlainText } from 'react-native';
