import clsx from 'clsx';
import { Box, Icon, RowText, Touchable, type ChoiceProps } from '../common';
import { Sheet } from './Sheet';

/** Picks one option and closes. */
export function OptionSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: ChoiceProps<Value> & { onClose: () => void }) {
  return (
    <Sheet title={label} onClose={onClose}>
      <Box role="radiogroup" aria-label={label} className="gap-1">
        {options.map((option) => (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
            className={clsx(
              'min-h-14 flex-row items-center gap-3 rounded-xl px-4 py-2',
              option.value === value && 'bg-accent-tint',
            )}
          >
            <RowText label={option.label} detail={option.detail} />
            {option.value === value && <Icon name="checkmark-circle" color="accent" />}
          </Touchable>
        ))}
      </Box>
    </Sheet>
  );
}
