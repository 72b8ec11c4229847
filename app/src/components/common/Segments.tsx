import clsx from 'clsx';
import { Box } from '../../platform/plain';
import type { ChoiceProps } from './choice';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Segments<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <Box role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            className={clsx(
              'min-h-11 grow basis-16 items-center justify-center rounded-xl border p-2',
              selected ? 'border-accent bg-accent-tint' : 'border-line bg-fill',
            )}
          >
            <Text
              variant={selected ? 'label' : 'secondary'}
              color={selected ? 'accent' : 'ink'}
              className="text-center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Box>
  );
}
