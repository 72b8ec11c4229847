import type { FlashListProps } from '@shopify/flash-list';
import type { ComponentType, ReactElement } from 'react';

type ForPhones = 'getItemType' | 'onEndReachedThreshold' | 'onRefresh' | 'refreshing';

export interface VirtualListProps<Item> extends Pick<FlashListProps<Item>, ForPhones> {
  data: readonly Item[] | undefined;
  keyExtractor: (item: Item, index: number) => string;
  renderItem: (row: { item: Item; index: number }) => ReactElement | null;
  ListHeaderComponent?: ReactElement | null;
  ListFooterComponent?: ReactElement | null;
  ListEmptyComponent?: ReactElement | null;
  ItemSeparatorComponent?: ComponentType | null;
  contentContainerStyle?: { paddingLeft: number; paddingRight: number; paddingBottom: number };
  /** How far beyond the screen rows are drawn. */
  drawDistance?: number;
  /** New data and scrolling refill the rows on the screen. For rows with no state. */
  refills?: boolean;
  /** The list goes back to its top whenever this changes, unless to a falsy value. */
  topFor?: unknown;
  tabIndex?: 0;
  role?: 'rowgroup';
  onEndReached?: () => void;
}
