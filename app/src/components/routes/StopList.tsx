import {
  lazy,
  Suspense,
  useCallback,
  useDeferredValue,
  useImperativeHandle,
  useMemo,
  useState,
} from 'react';
import type { ReactNode, Ref } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { holds, keyOfRow, type DoorActions, type DoorRow } from '../../hooks/routes/useDoors';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { Box } from '../common';
import { DoorCard, type RouteMode } from './DoorCard';
import { ROW_GAP, StopRows } from './StopRows';

const HEADER = 'header';
const ROWS_ON_A_SCREEN = 6;

// Should the signal drop before it has downloaded, the route still works without dragging.
const DraggableStopRows = lazy(() =>
  import('./DraggableStopRows').catch(() => ({ default: StopRows })),
);

const heightIn = ({ nativeEvent }: LayoutChangeEvent) => nativeEvent.layout.height;

export interface StopListHandle {
  /** With null, to the top. */
  scrollTo: (assignmentId: string | null) => void;
}

interface StopListProps {
  rows: DoorRow[];
  selected: DoorRow | undefined;
  mode: RouteMode;
  actions: DoorActions;
  header: ReactNode;
  footer: ReactNode;
  ref: Ref<StopListHandle>;
}

const nextStopIn = (rows: DoorRow[]) => rows.findIndex(({ door }) => door[0].state === 'pending');

/** Rows take a while, so the top of the page goes first when many are new or the next stop is. */
function useDrawnRows(latest: DoorRow[]) {
  const earlier = useDeferredValue(latest, []);
  const isWhole = earlier.length > 0;
  const isQuick = latest.filter((row) => !earlier.includes(row)).length <= ROWS_ON_A_SCREEN;
  const hasMovedOn = isWhole && nextStopIn(latest) !== nextStopIn(earlier);
  if (isQuick && !hasMovedOn) return { rows: latest, isWhole: true };
  return { rows: isWhole ? earlier : latest.slice(0, ROWS_ON_A_SCREEN), isWhole };
}

export function StopList({ selected, actions, header, footer, ref, ...latest }: StopListProps) {
  const { rows, isWhole } = useDrawnRows(latest.rows);
  const mode = useDeferredValue(latest.mode);
  const [scroller, setScroller] = useState<ScrollView | null>(null);
  // Refs are cleared while another page covers this one, and the rows must outlast that.
  const keepScroller = useCallback((view: ScrollView | null) => {
    if (view) setScroller(view);
  }, []);
  const animated = !useReducedMotion();
  const [heights] = useState(() => new Map<string, number>());

  // Rows are placed by animation, so their heights are known and their positions are not.
  useImperativeHandle(ref, () => ({
    scrollTo(assignmentId) {
      const index = rows.findIndex((row) => holds(row, assignmentId));
      const above = index < 0 ? [] : [HEADER, ...rows.slice(0, index).map(keyOfRow)];
      const y = above.reduce((sum, key) => sum + (heights.get(key) ?? 0) + ROW_GAP, 0);
      scroller?.scrollTo({ y: Math.max(0, y - 2 * ROW_GAP), animated });
    },
  }));

  const selectedKey = selected && keyOfRow(selected);
  const renderRow = useCallback(
    (row: DoorRow, handle: ReactNode) => {
      const key = keyOfRow(row);
      return (
        <View
          key={key}
          className="web:contain-content"
          onLayout={(event) => heights.set(key, heightIn(event))}
        >
          <DoorCard
            row={row}
            mode={mode}
            selected={key === selectedKey}
            actions={actions}
            handle={handle}
          />
        </View>
      );
    },
    [mode, selectedKey, actions, heights],
  );
  const drawnRows = useMemo(() => {
    if (!scroller) return null;
    const onReorder = (dropped: DoorRow[]) => actions.reorder(dropped.map(({ door }) => door));
    const list = { rows, scroller, renderRow, onReorder };
    const Rows = mode === 'reading' || !isWhole ? StopRows : DraggableStopRows;
    return (
      <Suspense fallback={<StopRows {...list} />}>
        <Rows {...list} />
      </Suspense>
    );
  }, [rows, isWhole, scroller, renderRow, mode, actions]);

  return (
    <ScrollView
      ref={keepScroller}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="px-4"
    >
      <View className="gap-4 py-3" onLayout={(event) => heights.set(HEADER, heightIn(event))}>
        {header}
      </View>
      {drawnRows}
      <Box className="gap-3 pb-8 pt-4">{footer}</Box>
    </ScrollView>
  );
}
