import clsx from 'clsx';
import { ActivityIndicator } from 'react-native';
import { NOTICEABLE_MS, useSingleFlight } from '../../hooks/useSingleFlight';
import { Box } from '../../platform/plain';
import { usePalette } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text, type TextColor } from './Text';
import { toast } from './toast';
import { Touchable } from './Touchable';

const LOOKS = {
  primary: { surface: 'bg-accent-solid px-4', color: 'on-solid' },
  secondary: { surface: 'border border-outline px-4', color: 'ink' },
  tinted: { surface: 'bg-accent-tint px-4', color: 'accent' },
  danger: { surface: 'bg-danger-tint px-4', color: 'danger' },
  destructive: { surface: 'bg-danger-solid px-4', color: 'on-solid' },
  link: { surface: 'px-1', color: 'accent' },
} satisfies Record<string, { surface: string; color: TextColor }>;

export interface ButtonProps {
  label: string;
  /** While its promise is pending the button is busy and ignores taps. A failure is toasted. */
  onPress: () => unknown;
  look?: keyof typeof LOOKS;
  small?: boolean;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Disables it, and says why underneath. */
  disabledBecause?: string | null;
  /** For screen readers, when the label alone would not tell it from its neighbours. */
  spokenLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  look = 'primary',
  small,
  icon,
  disabledBecause,
  spokenLabel,
  className,
  ...props
}: ButtonProps) {
  const press = useSingleFlight(onPress, { busyAfterMs: NOTICEABLE_MS });
  const palette = usePalette();
  const busy = Boolean(props.busy || press.busy);
  const disabled = Boolean(props.disabled || disabledBecause);
  const { surface, color } = LOOKS[look];
  return (
    <Box className={clsx('max-w-full gap-1', className)}>
      <Touchable
        aria-label={spokenLabel ?? label}
        aria-busy={busy}
        disabled={disabled}
        repeats={false}
        onPress={() => press.run().catch(toast.failure)}
        className={clsx(
          'min-w-11 flex-row items-center justify-center gap-2 rounded-xl py-2',
          small ? 'min-h-11' : 'min-h-14',
          surface,
          disabled && 'opacity-50',
        )}
      >
        {busy ? (
          <ActivityIndicator aria-hidden color={palette[color]} />
        ) : (
          icon && <Icon name={icon} size={small ? 18 : 20} color={color} />
        )}
        <Text
          variant={small ? 'label' : 'section'}
          color={color}
          className="min-w-0 shrink text-center"
        >
          {label}
        </Text>
      </Touchable>
      {disabledBecause ? (
        <Text variant="caption" color="muted" className="text-center">
          {disabledBecause}
        </Text>
      ) : null}
    </Box>
  );
}
