import { memo } from 'react';
import type { Paging } from '../../hooks/useServerData';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { Box } from '../../platform/plain';
import { VirtualList } from '../../platform/VirtualList';
import type { VirtualListProps } from '../../platform/virtualList.types';
import { MoreToCome } from './MoreToCome';
import { toast } from './toast';

interface ListProps<Item> extends Omit<
  VirtualListProps<Item>,
  'keyExtractor' | 'refreshing' | 'onEndReached'
> {
  /** For rows that come from the server a page at a time. */
  paging?: Paging;
  /** Pull to refresh spins until its promise settles. */
  onRefresh?: () => Promise<unknown>;
  /** Rows touch each other and the edges. */
  flush?: boolean;
}

const SPACED = {
  ItemSeparatorComponent: memo(function Gap() {
    return <Box className="h-3" />;
  }),
  // The last row must scroll clear of the round "+" button.
  contentContainerStyle: { paddingLeft: 16, paddingRight: 16, paddingBottom: 96 },
};

const idOf = (item: { id: string }) => item.id;

export function List<Item extends { id: string }>({
  paging,
  onRefresh,
  flush,
  ...props
}: ListProps<Item>) {
  const refresh = useSingleFlight(() => onRefresh?.());
  return (
    <VirtualList<Item>
      keyExtractor={idOf}
      onEndReached={paging?.loadMore}
      ListFooterComponent={
        paging?.hasMore ? <MoreToCome paging={paging} inTable={props.role === 'rowgroup'} /> : null
      }
      {...(!flush && SPACED)}
      {...(onRefresh && {
        refreshing: refresh.busy,
        onRefresh: () => void refresh.run().catch(toast.failure),
      })}
      {...props}
    />
  );
}
