import { countOf } from '@porchlight/domain';
import type { AssignmentList } from '../../hooks/assignments/useAssignmentList';
import { ALL, NO_SHEET_FILTERS, type ListView } from '../../hooks/assignments/useListView';
import { messageOf } from '../../hooks/useSchemaForm';
import { Banner, Button } from '../common';

interface ListNoticesProps {
  list: AssignmentList;
  listView: ListView;
}

/** On July 1 the list turns to a new year, and June's open work must not vanish with the old. */
function OtherYearsBanner({
  list,
  listView: {
    view,
    settings: { change },
  },
}: ListNoticesProps) {
  const others = Object.entries(list.summary?.openByYear ?? {}).filter(
    ([year]) => year !== view.year,
  );
  if (!view.year || others.length === 0) return null;
  const count = others.reduce((sum, [, open]) => sum + open, 0);
  const onlyYear = others.length === 1 ? others[0]?.[0] : undefined;
  const where = onlyYear ?? 'other years';
  return (
    <Banner
      tone="accent"
      icon="calendar-outline"
      message={`${countOf(count, 'open assignment')} in ${where}`}
      action={
        <Button
          small
          look="link"
          label="Show"
          spokenLabel={`Show open work in ${where}`}
          onPress={() =>
            change(
              { ...NO_SHEET_FILTERS, year: onlyYear ?? ALL, type: ALL, status: 'assigned' },
              '',
            )
          }
        />
      }
    />
  );
}

export function ListNotices({ list, listView }: ListNoticesProps) {
  return (
    <>
      {list.isPartial && (
        <Banner
          tone="warning"
          message="Showing only the assignments last listed. Connect to see the rest."
        />
      )}
      {list.items && Boolean(list.error) && (
        <Banner
          title="This list may be incomplete"
          message={messageOf(list.error)}
          action={<Button small look="link" label="Try again" onPress={list.refresh} />}
        />
      )}
      <OtherYearsBanner list={list} listView={listView} />
    </>
  );
}
