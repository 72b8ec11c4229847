import type { StudentFilters } from '@porchlight/domain';
import clsx from 'clsx';
import { memo, useState } from 'react';
import type { StudentSearch } from '../../hooks/students/useStudentFilters';
import { useSession } from '../../hooks/useClient';
import { Box, Chip, Icon, Text, Touchable, type ChoiceProps } from '../common';
import { OptionSheet } from '../modals';
import { GRADE_OPTIONS, schoolOptions } from './options';

/** A chip that opens its options. It shows the chosen one, or else its label. */
function MenuChip<Value>({
  anyLabel,
  ...choice
}: ChoiceProps<Value | undefined> & { anyLabel: string }) {
  const [isOpen, setOpen] = useState(false);
  const isSet = choice.value !== undefined;
  const options = [{ value: undefined, label: anyLabel }, ...choice.options];
  const chosen = options.find(({ value }) => value === choice.value)?.label ?? String(choice.value);
  return (
    <>
      <Touchable
        aria-label={`${choice.label}: ${chosen}`}
        onPress={() => setOpen(true)}
        className={clsx(
          'min-h-11 max-w-full flex-row items-center gap-1 rounded-[14px] border py-2 pl-4 pr-3',
          isSet ? 'border-accent-solid bg-accent-solid' : 'border-line bg-fill',
        )}
      >
        <Text
          variant={isSet ? 'label' : 'secondary'}
          color={isSet ? 'on-solid' : 'ink'}
          className="shrink"
        >
          {isSet ? chosen : choice.label}
        </Text>
        <Icon name="chevron-down" size={16} color={isSet ? 'on-solid' : 'muted'} />
      </Touchable>
      {isOpen && <OptionSheet {...choice} options={options} onClose={() => setOpen(false)} />}
    </>
  );
}

export const StudentFilterBar = memo(function StudentFilterBar({
  change,
  ...filters
}: Omit<StudentFilters, 'q'> & Pick<StudentSearch, 'change'>) {
  const { schools } = useSession().district;
  return (
    <Box className="shrink flex-row flex-wrap gap-2">
      <MenuChip
        label="School"
        anyLabel="All schools"
        options={schoolOptions(schools)}
        value={filters.school}
        onChange={(school) => change({ school })}
      />
      <MenuChip
        label="Grade"
        anyLabel="All grades"
        options={GRADE_OPTIONS}
        value={filters.grade}
        onChange={(grade) => change({ grade })}
      />
      <Chip
        label="No location"
        selected={Boolean(filters.noLocation)}
        onPress={() => change({ noLocation: !filters.noLocation || undefined })}
      />
    </Box>
  );
});
