import clsx from 'clsx';
import { PlainButton } from '../../platform/plain';
import type { PlainButtonProps } from '../../platform/plain.types';

interface TouchableProps extends Omit<PlainButtonProps, 'onPress'> {
  onPress?: () => unknown;
}

/** Everything that can be tapped is one of these, so that it dims and has a role. */
export function Touchable({ role = 'button', className, onPress, ...props }: TouchableProps) {
  return (
    <PlainButton
      role={role}
      className={clsx('active:opacity-70', className)}
      onPress={() => onPress?.()}
      {...props}
    />
  );
}
