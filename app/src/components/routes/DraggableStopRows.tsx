// Loaded on demand: its libraries would be a third of the first web download.
import { useCallback, useImperativeHandle, useState } from 'react';
import { View, type ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { keyOfRow, type DoorRow } from '../../hooks/routes/useDoors';
import { Icon, toast } from '../common';
import { ROW_GAP, type StopRowsProps } from './StopRows';

// Screen readers and keyboards reorder with Move up and Move down.
const DRAG_HANDLE = (
  <Sortable.Handle>
    <View
      aria-hidden
      testID="drag-handle"
      className="h-[56px] w-[52px] items-center justify-center web:cursor-grab"
    >
      <Icon name="reorder-three" size={26} />
    </View>
  </Sortable.Handle>
);

export default function DraggableStopRows({ rows, renderRow, scroller, onReorder }: StopRowsProps) {
  const scrollable = useAnimatedRef<ScrollView>();
  useImperativeHandle(scrollable, () => scroller, [scroller]);
  const [failedDrops, setFailedDrops] = useState(0);
  const renderItem = useCallback(
    ({ item }: { item: DoorRow }) =>
      renderRow(item, item.door[0].state === 'pending' && DRAG_HANDLE),
    [renderRow],
  );

  // The grid keeps the order that it was dropped in, so after a failed save it starts afresh.
  function putBack(error: unknown) {
    toast.failure(error);
    setFailedDrops(failedDrops + 1);
  }
  return (
    <Sortable.Grid
      key={failedDrops}
      data={rows}
      keyExtractor={keyOfRow}
      renderItem={renderItem}
      onDragEnd={({ data }) => void onReorder(data).catch(putBack)}
      scrollableRef={scrollable}
      rowGap={ROW_GAP}
      customHandle
      hapticsEnabled
      overDrag="vertical"
      dragActivationDelay={0}
      activeItemScale={1.02}
      inactiveItemOpacity={1}
      itemsLayoutTransitionMode="reorder"
    />
  );
}
