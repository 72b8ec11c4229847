import type { AssignmentList } from '../../hooks/assignments/useAssignmentList';
import { ALL, type ListView } from '../../hooks/assignments/useListView';
import { Button, EmptyState, NotLoaded } from '../common';

interface ListEmptyProps {
  list: AssignmentList;
  listView: ListView;
  /** Only for a coordinator. */
  onAssignFromFile?: () => void;
}

const WORK = { home_visit: 'home visits', phone_call: 'phone calls', [ALL]: 'visits and calls' };

export function ListEmpty({ list, listView, onAssignFromFile }: ListEmptyProps) {
  const { view } = listView;
  const { sheetFilters, change, clear } = listView.settings;
  if (!list.items) return <NotLoaded error={list.error} onRetry={list.refresh} />;
  if (list.summary?.isEmpty) {
    return (
      <EmptyState
        icon="clipboard-outline"
        title="Nothing assigned yet"
        hint={
          onAssignFromFile
            ? 'Use + to assign a visit or a call, or start from a file of referrals.'
            : 'Visits and calls show up here as soon as a coordinator assigns them to you.'
        }
        action={
          onAssignFromFile && (
            <Button small look="tinted" label="Start from a file" onPress={onAssignFromFile} />
          )
        }
      />
    );
  }
  const isFiltered = sheetFilters.length > 0 || Boolean(view.q || view.status);
  const lookEverywhere = () => change({ year: ALL, type: ALL });
  return (
    <EmptyState
      icon="search-outline"
      title="No assignments match"
      hint={`You are looking at ${WORK[view.type ?? ALL]} in ${view.year ?? 'all years'}.`}
      action={
        <>
          <Button
            small
            look="tinted"
            label="Clear filters"
            onPress={isFiltered ? clear : lookEverywhere}
          />
          {isFiltered && Boolean(view.year ?? view.type) && (
            <Button
              small
              look="link"
              label="Look in all years, visits and calls"
              onPress={lookEverywhere}
            />
          )}
        </>
      }
    />
  );
}
