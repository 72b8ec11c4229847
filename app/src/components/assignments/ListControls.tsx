import type { AssignmentType } from '@porchlight/domain';
import { memo, useState } from 'react';
import type { SearchFocus } from '../../hooks/assignments/useIsSearching';
import type { ListSettings, ListView } from '../../hooks/assignments/useListView';
import { Box, IconButton, optionsOf, SearchField, Segments } from '../common';
import { FiltersSheet } from './FiltersSheet';
import { YearPicker } from './YearPicker';

const TYPES = optionsOf<AssignmentType>({ home_visit: 'Home Visits', phone_call: 'Phone Calls' });

const TypeAndYear = memo(function TypeAndYear({ settings }: { settings: ListSettings }) {
  return (
    <Box className="shrink grow basis-80 flex-row flex-wrap gap-2">
      <Box className="shrink grow basis-52">
        <Segments
          label="Type"
          options={TYPES}
          value={settings.chosen.type}
          onChange={(type) => settings.change({ type })}
        />
      </Box>
      <YearPicker settings={settings} />
    </Box>
  );
});

const FiltersButton = memo(function FiltersButton({ settings }: { settings: ListSettings }) {
  const [isOpen, setOpen] = useState(false);
  const inForce = settings.sheetFilters.length;
  return (
    <>
      <IconButton
        icon="options-outline"
        label={inForce > 0 ? `Filters, ${inForce} on` : 'Filters'}
        count={inForce}
        onPress={() => setOpen(true)}
      />
      {isOpen && <FiltersSheet settings={settings} onClose={() => setOpen(false)} />}
    </>
  );
});

const SteadySearchField = memo(SearchField);

interface ListControlsProps {
  listView: ListView;
  searchFocus?: SearchFocus;
}

/** Type, year, search and Filters: two rows on a phone, one where there is room. */
export function ListControls({
  listView: { view, settings, search },
  searchFocus,
}: ListControlsProps) {
  return (
    <Box className="flex-row flex-wrap items-center gap-2">
      <TypeAndYear settings={settings} />
      <Box className="shrink grow-[4] basis-64 flex-row items-center gap-2">
        <Box className="flex-1">
          <SteadySearchField
            label="Search assignments"
            placeholder="Student name or ID"
            value={view.q}
            onChange={search}
            {...searchFocus}
          />
        </Box>
        <FiltersButton settings={settings} />
      </Box>
    </Box>
  );
}
