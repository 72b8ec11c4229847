import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import type { VirtualListProps } from './virtualList.types';

// Otherwise the list holds on to a row, and hides what a new filter puts above it.
const START_AT_TOP = { disabled: true };

const placeOf = (_: unknown, index: number) => String(index);

export function VirtualList<Item>({
  topFor,
  refills,
  keyExtractor,
  ...props
}: VirtualListProps<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    if (topFor) list.current?.scrollToTop({ animated: false });
  }, [topFor]);
  return (
    <FlashList
      ref={list}
      keyExtractor={refills ? placeOf : keyExtractor}
      maintainVisibleContentPosition={START_AT_TOP}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
