import type { Student } from '@porchlight/domain';
import { useCallback, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useIsScrolled } from '../../hooks/assignments/useIsScrolled';
import type { StudentList } from '../../hooks/students/useStudents';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { StudentCard } from './StudentCard';

interface StudentRowsProps {
  list: StudentList;
  /** Given while selecting. */
  ticked?: ReadonlySet<string>;
  header: ReactElement;
  empty: ReactElement;
  onPress: (student: Student) => void;
}

// The last row must scroll clear of the round "+" button.
const CONTENT_PADDING = { paddingHorizontal: 16, paddingBottom: 84 };

// A new search then refills the rows on the screen, which is far quicker than replacing them.
const byPlace = (_: unknown, index: number) => String(index);

/** Not a List, which reuses its rows out of order: Tab would follow that order. */
export function StudentRows({ list, ticked, header, empty, onPress }: StudentRowsProps) {
  const { isScrolled, onScroll } = useIsScrolled();
  const refresh = useSingleFlight(list.refetch);
  const renderItem = useCallback(
    ({ item }: { item: Student }) => (
      <View className="pb-3">
        <StudentCard student={item} checked={ticked?.has(item.id)} onPress={onPress} />
      </View>
    ),
    [ticked, onPress],
  );
  return (
    <FlatList
      data={list.items}
      renderItem={renderItem}
      keyExtractor={byPlace}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      contentContainerStyle={CONTENT_PADDING}
      windowSize={isScrolled ? 5 : 1.5}
      onScroll={onScroll}
      keyboardShouldPersistTaps="handled"
      refreshing={refresh.busy}
      onRefresh={refresh.run}
      onEndReached={list.loadMore}
    />
  );
}
