import type { Student } from '@porchlight/domain';
import { View } from 'react-native';
import {
  AddButton,
  Button,
  EmptyState,
  IconButton,
  List,
  NotLoaded,
  SearchField,
  toast,
} from '../../../components/common';
import { StudentCard } from '../../../components/students/StudentCard';
import { StudentFilterBar } from '../../../components/students/StudentFilterBar';
import { TickingBar } from '../../../components/students/TickingBar';
import type { StudentSearch } from '../../../hooks/students/useStudentFilters';
import type { StudentList } from '../../../hooks/students/useStudents';
import type { StudentTicking } from '../../../hooks/students/useStudentTicking';
import { useOfflineReason, useSession } from '../../../hooks/useClient';
import { useIsWide } from '../../../hooks/useIsWide';
import { TabPage } from '../../../layouts';

interface StudentsScreenProps {
  search: StudentSearch;
  list: StudentList;
  ticking: StudentTicking;
  onOpen: (student: Student) => void;
  onNew: () => void;
  onImport: () => void;
  onAssign: () => void;
}

function Controls({ search, list, ticking }: StudentsScreenProps) {
  return (
    <View className="flex-row flex-wrap items-center gap-2 pb-3 pt-1">
      <View className="flex-1 basis-80 flex-row items-center gap-2">
        <View className="flex-1">
          <SearchField
            label="Search students"
            placeholder="Name or student number"
            value={search.text}
            onChange={search.setText}
          />
        </View>
        {!ticking.isActive && (
          <Button
            small
            look="tinted"
            label="Select"
            disabled={!list.items?.length}
            onPress={ticking.start}
          />
        )}
      </View>
      <StudentFilterBar search={search} />
    </View>
  );
}

function NoStudents({ search, list, onImport }: StudentsScreenProps) {
  if (!list.items || list.isStale) return <NotLoaded error={list.error} onRetry={list.refetch} />;
  return search.isNarrowed ? (
    <EmptyState
      icon="search-outline"
      title="No students match"
      hint="Try another spelling, or fewer filters."
      action={<Button small look="tinted" label="Clear filters" onPress={search.clear} />}
    />
  ) : (
    <EmptyState
      icon="school-outline"
      title="No students yet"
      hint="Bring them all in from your student system, or add one with the + button."
      action={<Button small label="Import your roster" onPress={onImport} />}
    />
  );
}

export function StudentsScreen(props: StudentsScreenProps) {
  const { list, ticking, onOpen, onNew, onImport, onAssign } = props;
  const offlineReason = useOfflineReason();
  const importing = {
    icon: 'cloud-upload-outline',
    label: 'Import roster',
    onPress: onImport,
  } as const;
  const renderItem = ({ item }: { item: Student }) =>
    ticking.isActive ? (
      <StudentCard
        student={item}
        checked={ticking.ids.has(item.id)}
        onPress={() => ticking.toggle(item).catch(toast.failure)}
      />
    ) : (
      <StudentCard student={item} onPress={() => onOpen(item)} />
    );
  return (
    <TabPage
      lead={useSession().district.name}
      title="Students"
      actions={
        useIsWide() ? (
          <Button small look="secondary" {...importing} />
        ) : (
          <IconButton {...importing} />
        )
      }
    >
      <List
        ListHeaderComponent={<Controls {...props} />}
        data={list.items}
        renderItem={renderItem}
        ListEmptyComponent={<NoStudents {...props} />}
        onRefresh={list.refetch}
        onEndReached={list.loadMore}
        onEndReachedThreshold={2}
      />
      {ticking.isActive ? (
        <TickingBar ticking={ticking} onAssign={onAssign} />
      ) : (
        <AddButton label="New student" disabledBecause={offlineReason} onPress={onNew} />
      )}
    </TabPage>
  );
}
