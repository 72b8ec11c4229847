// react-native-web readies every View and Text for gestures and measuring, which costs several
// times as much as the element itself. These skip that; browserStyles.css has their defaults.
import clsx from 'clsx';
import { Text, type TextProps } from 'react-native';
import type { BoxProps, TapBoxProps } from './plain.types';

export function Box({ className, ...props }: BoxProps) {
  return <div className={clsx('plain-box', className)} {...props} />;
}

export function TapBox({ className, onPress, ...props }: TapBoxProps) {
  return (
    <div
      tabIndex={-1}
      onClick={onPress}
      className={clsx('plain-box cursor-pointer outline-none', className)}
      {...props}
    />
  );
}

export function PlainText(props: TextProps) {
  const { className, numberOfLines, children, ...others } = props;
  if (Object.keys(others).length > 0) return <Text {...props} />;
  return (
    <div
      className={clsx('plain-text', numberOfLines && 'line-clamp-1 max-w-full', className)}
      style={numberOfLines ? { WebkitLineClamp: numberOfLines } : undefined}
    >
      {children}
    </div>
  );
}
