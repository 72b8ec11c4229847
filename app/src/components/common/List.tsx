import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { View } from 'react-native';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { toast } from './toast';

interface ListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh' | 'refreshing'> {
  /** Pull to refresh spins until its promise settles. */
  onRefresh?: () => Promise<unknown>;
}

// The last row must scroll clear of the round "+" button.
const CONTENT_PADDING = { paddingHorizontal: 16, paddingBottom: 96 };
// Otherwise the list holds on to a row, and hides what a new filter puts above it.
const START_AT_TOP = { disabled: true };

const Gap = () => <View className="h-3" />;
const idOf = (item: { id: string }) => item.id;

export function List<Item extends { id: string }>({ onRefresh, ...props }: ListProps<Item>) {
  const refresh = useSingleFlight(() => onRefresh?.());
  return (
    <FlashList
      keyExtractor={idOf}
      ItemSeparatorComponent={Gap}
      contentContainerStyle={CONTENT_PADDING}
      maintainVisibleContentPosition={START_AT_TOP}
      keyboardShouldPersistTaps="handled"
      {...(onRefresh && {
        refreshing: refresh.busy,
        onRefresh: () => void refresh.run().catch(toast.failure),
      })}
      {...props}
    />
  );
}
