import { ROUTE_STATE_LABELS, type Route, type RouteFilters, type User } from '@porchlight/domain';
import {
  Box,
  Button,
  Chips,
  EmptyState,
  NotLoaded,
  optionsOf,
  SelectField,
} from '../../../components/common';
import { RouteList } from '../../../components/routes/RouteList';
import type { Paging } from '../../../hooks/useServerData';
import { TabPage } from '../../../layouts';

const STATES = [{ value: undefined, label: 'All' }, ...optionsOf(ROUTE_STATE_LABELS)];

interface TeamRoutesScreenProps {
  routes: Route[] | undefined;
  error: Error | null;
  advocates: Pick<User, 'id' | 'name'>[];
  filters: RouteFilters;
  onFiltersChange: (filters: RouteFilters) => void;
  onRefresh: () => Promise<unknown>;
  paging: Paging;
  onOpen: (route: Route) => void;
  onOpenMileage: () => void;
}

export function TeamRoutesScreen({
  routes,
  error,
  advocates,
  filters,
  onFiltersChange,
  onOpenMileage,
  ...list
}: TeamRoutesScreenProps) {
  const empty =
    filters.advocateId || filters.state ? (
      <EmptyState
        icon="map-outline"
        title="No routes match"
        action={
          <Button small look="tinted" label="Clear filters" onPress={() => onFiltersChange({})} />
        }
      />
    ) : (
      <EmptyState
        icon="map-outline"
        title="No routes yet"
        hint="Routes show here as your advocates plan them."
      />
    );
  const header = (
    <Box className="gap-3 pb-3">
      <Box className="max-w-lg flex-row flex-wrap items-end gap-2">
        <SelectField
          label="Advocate"
          placeholder="Everyone"
          className="shrink grow basis-32"
          options={advocates.map(({ id, name }) => ({ value: id, label: name }))}
          value={filters.advocateId}
          onChange={(id) => onFiltersChange({ ...filters, advocateId: id ?? undefined })}
        />
        <Button
          small
          look="tinted"
          icon="car-outline"
          label="Mileage"
          className="pb-0.5"
          onPress={onOpenMileage}
        />
      </Box>
      <Chips
        scroll
        label="State"
        options={STATES}
        value={filters.state}
        onChange={(state) => onFiltersChange({ ...filters, state })}
      />
    </Box>
  );
  return (
    <TabPage lead="Your team’s" title="Routes">
      <RouteList
        routes={routes}
        header={header}
        empty={routes ? empty : <NotLoaded error={error} onRetry={list.onRefresh} />}
        {...list}
      />
    </TabPage>
  );
}
