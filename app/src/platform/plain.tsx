import type { JSXElementConstructor } from 'react';
import { View } from 'react-native';
import type { BoxProps } from './plain.types';

/** A View that only lays out its children, for the rows of long lists. */
export const Box: JSXElementConstructor<BoxProps> = View;

export { Text as PlainText } from 'react-native';
