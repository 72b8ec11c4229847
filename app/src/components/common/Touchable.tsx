import clsx from 'clsx';
import type { KeyboardEvent } from 'react';
import { Platform, Pressable, type PressableProps } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  onPress?: () => unknown;
}

/** Everything that can be tapped is one of these, so that it dims and has a role. */
export function Touchable({ role = 'button', className, onPress, ...props }: TouchableProps) {
  // react-native-web answers the space bar for buttons alone.
  function onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ' || props.disabled || event.target !== event.currentTarget) return;
    event.preventDefault();
    onPress?.();
  }
  return (
    <Pressable
      role={role}
      className={clsx('active:opacity-70', className)}
      onPress={() => onPress?.()}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown })}
      {...props}
    />
  );
}
