import clsx from 'clsx';
import { isStrayTap } from '../../platform/doubleTap';
import { PlainButton } from '../../platform/plain';
import type { PlainButtonProps } from '../../platform/plain.types';

interface TouchableProps extends Omit<PlainButtonProps, 'onPress'> {
  onPress?: () => unknown;
  /** Whether a double tap presses it twice. */
  repeats?: boolean;
}

/** Everything that can be tapped is one of these, so that it dims and has a role. */
export function Touchable({
  role = 'button',
  repeats = true,
  className,
  onPress,
  ...props
}: TouchableProps) {
  return (
    <PlainButton
      role={role}
      className={clsx('active:opacity-70', className)}
      onPress={(press) => isStrayTap(press, repeats) || onPress?.()}
      {...props}
    />
  );
}
