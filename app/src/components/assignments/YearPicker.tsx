import { unique } from '@porchlight/domain';
import { useState } from 'react';
import { ALL, type ListSettings } from '../../hooks/assignments/useListView';
import { useSession } from '../../hooks/useClient';
import { Icon, Text, Touchable } from '../common';
import { OptionSheet } from '../modals';

export function YearPicker({
  settings: { chosen, currentYear, change },
}: {
  settings: ListSettings;
}) {
  const { district } = useSession();
  const [isOpen, setOpen] = useState(false);
  const years = unique([...district.years, currentYear])
    .sort()
    .reverse();
  const shown = chosen.year ?? 'All years';
  return (
    <>
      <Touchable
        aria-label={`Academic year, ${shown}`}
        onPress={() => setOpen(true)}
        className="min-h-11 flex-row items-center gap-1 rounded-xl border border-line bg-fill pl-3 pr-2"
      >
        <Text variant="label">{shown}</Text>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      {isOpen && (
        <OptionSheet
          label="Academic year"
          options={[
            ...years.map((year) => ({ value: year, label: year })),
            { value: ALL, label: 'All years' },
          ]}
          value={chosen.year ?? ALL}
          onChange={(year) => change({ year })}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
