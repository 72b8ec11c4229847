import clsx from 'clsx';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { Box } from '../../platform/plain';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { toast } from './toast';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  /** Without its grey circle, for use inside a row or a field. */
  bare?: boolean;
  disabled?: boolean;
  /** Shown on a badge. The label must say it too. */
  count?: number;
  countIsUrgent?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  bare,
  disabled,
  count = 0,
  countIsUrgent,
}: IconButtonProps) {
  const { run } = useSingleFlight(onPress);
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => run().catch(toast.failure)}
      className={clsx(
        'items-center justify-center rounded-full',
        bare ? 'h-[44px] w-[44px]' : 'h-[48px] w-[48px] bg-fill',
        disabled && 'opacity-40',
        count > 0 && 'relative',
      )}
    >
      <Icon name={icon} size={22} color={bare ? 'muted' : 'ink'} />
      {count > 0 && (
        <Box
          aria-hidden
          className={clsx(
            'absolute -right-1 -top-1 min-h-[22px] min-w-[22px] items-center justify-center rounded-full px-1',
            countIsUrgent ? 'bg-danger-solid' : 'bg-accent-solid',
          )}
        >
          <Text variant="badge" color="on-solid">
            {count > 99 ? '99+' : count}
          </Text>
        </Box>
      )}
    </Touchable>
  );
}
