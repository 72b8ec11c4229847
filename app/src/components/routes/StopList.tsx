import {
  lazy,
  Suspense,
  useCallback,
  useDeferredValue,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import type { ReactNode, Ref } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { holds, type DoorActions, type DoorRow } from '../../hooks/routes/useDoors';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { DoorCard, type RouteMode } from './DoorCard';
import { keyOfRow, ROW_GAP, StopRows, type StopRowsProps } from './StopRows';

const HEADER = 'header';
const ROWS_ON_A_SCREEN = 6;

// Should the signal drop before it has downloaded, the route still works without dragging.
const DraggableStopRows = lazy(() =>
  import('./DraggableStopRows').catch(() => ({ default: StopRows })),
);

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

export function StopList({ selected, actions, header, footer, ref, ...latest }: StopListProps) {
  // Fifty rows take a while, so the rest of the page is drawn first.
  const rows = useDeferredValue(latest.rows, latest.rows.slice(0, ROWS_ON_A_SCREEN));
  const mode = useDeferredValue(latest.mode);
  const [scroller, setScroller] = useState<ScrollView | null>(null);
  // Refs are cleared while another page covers this one, and the rows must outlast that.
  const keepScroller = useCallback((view: ScrollView | null) => {
    if (view) setScroller(view);
  }, []);
  const animated = !useReducedMotion();
  const heights = useRef(new Map<string, number>());
  const noteHeight = (key: string, { nativeEvent }: LayoutChangeEvent) =>
    heights.current.set(key, nativeEvent.layout.height);

  // Rows are placed by animation, so their heights are known and their positions are not.
  useImperativeHandle(ref, () => ({
    scrollTo(assignmentId) {
      const index = rows.findIndex((row) => holds(row, assignmentId));
      const above = index < 0 ? [] : [HEADER, ...rows.slice(0, index).map(keyOfRow)];
      const y = above.reduce((sum, key) => sum + (heights.current.get(key) ?? 0) + ROW_GAP, 0);
      scroller?.scrollTo({ y: Math.max(0, y - 2 * ROW_GAP), animated });
    },
  }));

  const list: StopRowsProps | null = scroller && {
    rows,
    scroller,
    onReorder: (dropped) => actions.reorder(dropped.map(({ door }) => door)),
    renderRow(row, handle) {
      const key = keyOfRow(row);
      const isSelected = key === (selected && keyOfRow(selected));
      return (
        <View key={key} onLayout={(event) => noteHeight(key, event)}>
          <DoorCard row={row} mode={mode} selected={isSelected} actions={actions} handle={handle} />
        </View>
      );
    },
  };
  const Rows = mode === 'reading' ? StopRows : DraggableStopRows;
  return (
    <ScrollView
      ref={keepScroller}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="px-4"
    >
      <View className="gap-4 py-3" onLayout={(event) => noteHeight(HEADER, event)}>
        {header}
      </View>
      {list && (
        <Suspense fallback={<StopRows {...list} />}>
          <Rows {...list} />
        </Suspense>
      )}
      <View className="gap-3 pb-8 pt-4">{footer}</View>
    </ScrollView>
  );
}
