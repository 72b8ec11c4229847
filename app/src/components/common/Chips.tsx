import clsx from 'clsx';
import { ScrollView } from 'react-native';
import { Box } from '../../platform/plain';
import type { ChoiceProps } from './choice';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

export function Chip({ label, selected, onPress, role = 'checkbox' }: ChipProps) {
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      onPress={onPress}
      className={clsx(
        'min-h-11 justify-center rounded-[14px] border px-4 py-2',
        selected ? 'border-accent-solid bg-accent-solid' : 'border-line bg-fill',
      )}
    >
      <Text variant={selected ? 'label' : 'secondary'} color={selected ? 'on-solid' : 'ink'}>
        {label}
      </Text>
    </Touchable>
  );
}

/** One of a few. With `scroll` they stay on one line that runs to the edges of the page. */
export function Chips<Value>({
  label,
  options,
  value,
  onChange,
  scroll,
}: ChoiceProps<Value> & { scroll?: boolean }) {
  const group = (
    <Box
      role="radiogroup"
      aria-label={label}
      className={clsx('flex-row gap-2', scroll ? 'px-4' : 'flex-wrap')}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Box>
  );
  if (!scroll) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
    >
      {group}
    </ScrollView>
  );
}
