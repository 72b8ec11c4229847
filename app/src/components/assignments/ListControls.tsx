import type { AssignmentType } from '@porchlight/domain';
import { useState } from 'react';
import { View } from 'react-native';
import type { ListView } from '../../hooks/assignments/useListView';
import { IconButton, optionsOf, SearchField, Segments } from '../common';
import { FiltersSheet } from './FiltersSheet';
import { YearPicker } from './YearPicker';

const TYPES = optionsOf<AssignmentType>({ home_visit: 'Home Visits', phone_call: 'Phone Calls' });

/** Type, year, search and Filters: two rows on a phone, one where there is room. */
export function ListControls({ listView }: { listView: ListView }) {
  const { view, sheetFilters, change, search } = listView;
  const [isFiltering, setFiltering] = useState(false);
  const inForce = sheetFilters.length;
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <View className="shrink grow basis-80 flex-row flex-wrap gap-2">
        <View className="shrink grow basis-52">
          <Segments
            label="Type"
            options={TYPES}
            value={view.type}
            onChange={(type) => change({ type })}
          />
        </View>
        <YearPicker listView={listView} />
      </View>
      <View className="shrink grow-[4] basis-64 flex-row items-center gap-2">
        <View className="flex-1">
          <SearchField
            label="Search assignments"
            placeholder="Student name or ID"
            value={view.q}
            onChange={search}
          />
        </View>
        <IconButton
          icon="options-outline"
          label={inForce > 0 ? `Filters, ${inForce} on` : 'Filters'}
          count={inForce}
          onPress={() => setFiltering(true)}
        />
      </View>
      {isFiltering && <FiltersSheet listView={listView} onClose={() => setFiltering(false)} />}
    </View>
  );
}
