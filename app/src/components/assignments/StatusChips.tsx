import { STATUS_LABELS, type AssignmentStatus, type StatusCounts } from '@porchlight/domain';
import clsx from 'clsx';
import { View } from 'react-native';
import { optionsOf, Text, Touchable } from '../common';

interface StatusChipsProps {
  counts?: StatusCounts;
  /** With none chosen the list shows every status. */
  value?: AssignmentStatus;
  onChange: (status?: AssignmentStatus) => void;
  className?: string;
}

const STATUSES = optionsOf(STATUS_LABELS);

/** The count sits above its label, so that all four fit across the smallest phone. */
export function StatusChips({ counts, value, onChange, className }: StatusChipsProps) {
  return (
    <View
      role="group"
      aria-label="Status"
      className={clsx('flex-row flex-wrap content-stretch gap-2', className)}
    >
      {STATUSES.map(({ value: status, label }) => {
        const isChosen = status === value;
        const count = counts?.[status].toLocaleString('en-US');
        return (
          <Touchable
            key={status}
            role="checkbox"
            aria-checked={isChosen}
            aria-label={count ? `${label}, ${count}` : label}
            onPress={() => onChange(isChosen ? undefined : status)}
            className={clsx(
              'min-h-12 grow basis-[4.5rem] items-center rounded-[14px] border px-0.5 py-1',
              isChosen ? 'border-accent-solid bg-accent-solid' : 'border-line bg-card',
            )}
          >
            <Text variant="title" color={isChosen ? 'on-solid' : 'ink'}>
              {count ?? '–'}
            </Text>
            <Text
              variant="caption"
              color={isChosen ? 'on-solid' : 'muted'}
              className="my-auto text-center leading-[0.875rem]"
            >
              {label.replace('& ', '&\u00a0')}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
