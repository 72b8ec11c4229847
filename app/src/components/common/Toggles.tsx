import clsx from 'clsx';
import { Box } from '../../platform/plain';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ToggleProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function RowText({ label, detail }: Pick<ToggleProps, 'label' | 'detail'>) {
  return (
    <Box className="shrink grow basis-20">
      <Text>{label}</Text>
      {detail ? (
        <Text variant="secondary" color="muted">
          {detail}
        </Text>
      ) : null}
    </Box>
  );
}

export function Tick({ checked }: { checked: boolean }) {
  return (
    <Icon
      name={checked ? 'checkbox' : 'square-outline'}
      size={24}
      color={checked ? 'accent' : 'muted'}
    />
  );
}

function Toggle({
  role,
  value,
  onChange,
  disabled,
  ...text
}: ToggleProps & { role: 'switch' | 'checkbox' }) {
  return (
    <Touchable
      role={role}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={clsx('min-h-12 flex-row items-center gap-3 py-1', disabled && 'opacity-50')}
    >
      {role === 'checkbox' && <Tick checked={value} />}
      <RowText {...text} />
      {role === 'switch' && (
        <Box
          className={clsx(
            'h-[30px] w-[50px] rounded-full p-[3px]',
            value ? 'items-end bg-accent-solid' : 'items-start bg-outline',
          )}
        >
          <Box className="h-[24px] w-[24px] rounded-full bg-on-solid" />
        </Box>
      )}
    </Touchable>
  );
}

// The whole row is the control, so that it is easy to hit with one thumb.
export const SwitchRow = (props: ToggleProps) => <Toggle role="switch" {...props} />;
export const CheckRow = (props: ToggleProps) => <Toggle role="checkbox" {...props} />;
