import { SORT_LABELS, type AssignmentDetail, type AssignmentSort } from '@porchlight/domain';
import clsx from 'clsx';
import { memo, useMemo, type ReactElement } from 'react';
import type { AssignmentList } from '../../hooks/assignments/useAssignmentList';
import type { ListSettings, ListView } from '../../hooks/assignments/useListView';
import type { RowFocus } from '../../hooks/assignments/useRowFocus';
import type { Selection } from '../../hooks/assignments/useSelection';
import { useSession } from '../../hooks/useClient';
import { useToday } from '../../hooks/useToday';
import { useTextScale } from '../../platform/useTextScale';
import { Box, Icon, List, Text, Touchable } from '../common';
import { columnsFor, STUDENT_COLUMN_SIZE } from './tableColumns';
import { TableRow, TickCell } from './TableRow';

interface AssignmentTableProps {
  list: AssignmentList;
  listView: ListView;
  selection: Selection;
  rowFocus: RowFocus;
  width: number;
  openId?: string;
  empty: ReactElement;
  onOpen: (assignment: AssignmentDetail) => void;
}

const TICK_WIDTH = 36;
const EDGES_WIDTH = 14;

interface SortHeaderProps {
  sort: AssignmentSort;
  size: string;
  settings: ListSettings;
}

const SortHeader = memo(function SortHeader({
  sort,
  size,
  settings: { chosen, change },
}: SortHeaderProps) {
  const isSorted = chosen.sort === sort;
  const direction = chosen.descending ? 'descending' : 'ascending';
  return (
    <Box role="columnheader" {...(isSorted && { 'aria-sort': direction })} className={size}>
      <Touchable
        aria-label={`Sort by ${SORT_LABELS[sort]}${isSorted ? `, now ${direction}` : ''}`}
        onPress={() => change({ sort, descending: (isSorted && !chosen.descending) || undefined })}
        className="min-h-11 flex-row items-center gap-1"
      >
        <Text variant="badge" color={isSorted ? 'accent' : 'muted'} className="shrink">
          {SORT_LABELS[sort]}
        </Text>
        {isSorted && (
          <Icon name={chosen.descending ? 'arrow-down' : 'arrow-up'} size={14} color="accent" />
        )}
      </Touchable>
    </Box>
  );
});

export function AssignmentTable({
  list,
  listView,
  selection,
  rowFocus,
  width,
  openId,
  empty,
  onOpen,
}: AssignmentTableProps) {
  const { district, isCoordinator } = useSession();
  const today = useToday();
  const room = (width - EDGES_WIDTH - (isCoordinator ? TICK_WIDTH : 0)) / useTextScale();
  const columns = useMemo(() => columnsFor(room, isCoordinator), [room, isCoordinator]);

  // It stays mounted while empty, so that the rows come back without being measured again.
  const hasRows = Boolean(list.items?.length);
  return (
    <Box {...(hasRows && { role: 'table', 'aria-label': 'Assignments' })} className="flex-1">
      <Box
        role="row"
        className={clsx(
          'flex-row items-center border-b border-line pl-3 web:isolate',
          !hasRows && 'web:invisible native:hidden',
        )}
      >
        {isCoordinator && (
          <TickCell
            role="columnheader"
            label="Select all listed"
            checked={selection.hasAllListed}
            onPress={selection.toggleListed}
          />
        )}
        <SortHeader sort="student" size={STUDENT_COLUMN_SIZE} settings={listView.settings} />
        {columns.map((column) => (
          <SortHeader
            key={column.sort}
            sort={column.sort}
            size={column.size}
            settings={listView.settings}
          />
        ))}
      </Box>
      <List
        flush
        refills
        role={hasRows ? 'rowgroup' : undefined}
        data={list.items}
        ListEmptyComponent={empty}
        drawDistance={100}
        topFor={listView.view}
        onRefresh={list.refresh}
        paging={list}
        renderItem={({ item }) => (
          <TableRow
            assignment={item}
            today={today}
            timeZone={district.timeZone}
            columns={columns}
            isOpen={item.id === openId}
            withType={!listView.view.type}
            checked={isCoordinator ? selection.ids.has(item.id) : undefined}
            register={rowFocus.register}
            onOpen={onOpen}
            onToggle={selection.toggle}
          />
        )}
      />
    </Box>
  );
}
