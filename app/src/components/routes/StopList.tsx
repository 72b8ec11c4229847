import { memo, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import Animated, { useAnimatedRef, useReducedMotion } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { shallow } from 'zustand/shallow';
import type { DoorActions, DoorRow } from '../../hooks/routes/useDoors';
import { Icon, toast } from '../common';
import { DoorCard, type RouteMode } from './DoorCard';

const GAP = 8;
const HEADER = 'header';

export interface StopListHandle {
  /** Without a row, to the top. */
  scrollTo: (row?: DoorRow) => void;
}

interface RowProps {
  row: DoorRow;
  mode: RouteMode;
  selected: boolean;
  actions: DoorActions;
}

const keyOf = ({ door }: DoorRow) => door[0].assignmentId;

// Screen readers and keyboards reorder with Move up and Move down.
const DRAG_HANDLE = (
  <Sortable.Handle>
    <View
      aria-hidden
      testID="drag-handle"
      className="h-14 w-[52px] items-center justify-center web:cursor-grab"
    >
      <Icon name="reorder-three" size={26} />
    </View>
  </Sortable.Handle>
);

const looksOf = ({ row: { door, drive }, mode, selected }: RowProps) =>
  JSON.stringify([door, drive, mode, selected]);

// Any change remakes every stop of the route, though few of them then look different.
const Row = memo(
  function Row(props: RowProps) {
    return (
      <DoorCard
        {...props}
        handle={props.mode !== 'reading' && props.row.door[0].state === 'pending' && DRAG_HANDLE}
      />
    );
  },
  (before, after) =>
    before.actions === after.actions &&
    looksOf(before) === looksOf(after) &&
    shallow(before.row.visits, after.row.visits),
);

interface StopListProps extends Pick<RowProps, 'mode' | 'actions'> {
  rows: DoorRow[];
  selected: DoorRow | undefined;
  header: ReactNode;
  footer: ReactNode;
  ref: Ref<StopListHandle>;
}

export function StopList({ rows, selected, header, footer, ref, ...rowProps }: StopListProps) {
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const animated = !useReducedMotion();
  const heights = useRef(new Map<string, number>());
  const noteHeight = (key: string, { nativeEvent }: LayoutChangeEvent) =>
    heights.current.set(key, nativeEvent.layout.height);

  const [failedDrops, setFailedDrops] = useState(0);

  // The grid keeps the order that it was dropped in, so after a failed save it starts afresh.
  const drop = (dropped: DoorRow[]) =>
    rowProps.actions.reorder(dropped.map(({ door }) => door)).catch((error) => {
      toast.failure(error);
      setFailedDrops(failedDrops + 1);
    });

  // Rows are placed by animation, so their heights are known and their positions are not.
  useImperativeHandle(ref, () => ({
    scrollTo(row) {
      const above = row ? [HEADER, ...rows.slice(0, rows.indexOf(row)).map(keyOf)] : [];
      const y = above.reduce((sum, key) => sum + (heights.current.get(key) ?? 0) + GAP, -2 * GAP);
      scroller.current?.scrollTo({ y: Math.max(0, y), animated });
    },
  }));

  return (
    <Animated.ScrollView ref={scroller} contentContainerStyle={{ paddingHorizontal: 16 }}>
      <View className="gap-4 py-3" onLayout={(event) => noteHeight(HEADER, event)}>
        {header}
      </View>
      <Sortable.Grid
        key={failedDrops}
        data={rows}
        keyExtractor={keyOf}
        renderItem={({ item }) => (
          <View onLayout={(event) => noteHeight(keyOf(item), event)}>
            <Row row={item} selected={item === selected} {...rowProps} />
          </View>
        )}
        onDragEnd={({ data }) => drop(data)}
        scrollableRef={scroller}
        rowGap={GAP}
        customHandle
        hapticsEnabled
        overDrag="vertical"
        dragActivationDelay={0}
        activeItemScale={1.02}
        inactiveItemOpacity={1}
        itemsLayoutTransitionMode="reorder"
      />
      <View className="gap-3 pb-8 pt-4">{footer}</View>
    </Animated.ScrollView>
  );
}
