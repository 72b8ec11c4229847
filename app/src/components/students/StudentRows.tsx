import type { Student } from '@porchlight/domain';
import { useCallback, type ReactElement } from 'react';
import type { StudentList } from '../../hooks/students/useStudents';
import { List } from '../common';
import { StudentCard } from './StudentCard';

interface StudentRowsProps {
  list: StudentList;
  /** Given while selecting. */
  ticked?: ReadonlySet<string>;
  header: ReactElement;
  empty: ReactElement;
  onPress: (student: Student) => void;
}

export function StudentRows({ list, ticked, header, empty, onPress }: StudentRowsProps) {
  const renderItem = useCallback(
    ({ item }: { item: Student }) => (
      <StudentCard student={item} checked={ticked?.has(item.id)} onPress={onPress} />
    ),
    [ticked, onPress],
  );
  return (
    <List
      refills
      data={list.items}
      drawDistance={300}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      onRefresh={list.refetch}
      paging={list}
    />
  );
}
