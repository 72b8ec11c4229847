import type { Student } from '@porchlight/domain';
import {
  AddButton,
  Box,
  Button,
  EmptyState,
  IconButton,
  NotLoaded,
  SearchField,
  toast,
} from '../../../components/common';
import { StudentFilterBar } from '../../../components/students/StudentFilterBar';
import { StudentRows } from '../../../components/students/StudentRows';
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
    <Box className="flex-row flex-wrap items-center gap-2 pb-3 pt-1">
      <Box className="flex-1 basis-80 flex-row items-center gap-2">
        <Box className="flex-1">
          <SearchField
            label="Search students"
            placeholder="Name or student number"
            value={search.text}
            onChange={search.setText}
          />
        </Box>
        {!ticking.isActive && (
          <Button
            small
            look="tinted"
            label="Select"
            disabled={!list.items?.length}
            onPress={ticking.start}
          />
        )}
      </Box>
      <StudentFilterBar {...search.chosen} change={search.change} />
    </Box>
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

function Actions({ onNew, onImport }: StudentsScreenProps) {
  const offlineReason = useOfflineReason();
  const importing = {
    icon: 'cloud-upload-outline',
    label: 'Import roster',
    onPress: onImport,
  } as const;
  if (!useIsWide()) return <IconButton {...importing} />;
  return (
    <>
      <Button small look="secondary" {...importing} />
      <Button
        small
        icon="add"
        label="New student"
        disabledBecause={offlineReason}
        onPress={onNew}
      />
    </>
  );
}

export function StudentsScreen(props: StudentsScreenProps) {
  const { list, ticking, onOpen, onNew, onAssign } = props;
  const offlineReason = useOfflineReason();
  const isWide = useIsWide();
  const toggle = (student: Student) => ticking.toggle(student).catch(toast.failure);
  return (
    <TabPage lead={useSession().district.name} title="Students" actions={<Actions {...props} />}>
      {/* The bar comes first, or Tab would reach it only after thousands of rows. */}
      <Box className="flex-1 flex-col-reverse">
        {ticking.isActive && <TickingBar ticking={ticking} onAssign={onAssign} />}
        <StudentRows
          list={list}
          ticked={ticking.isActive ? ticking.ids : undefined}
          header={<Controls {...props} />}
          empty={<NoStudents {...props} />}
          onPress={ticking.isActive ? toggle : onOpen}
        />
      </Box>
      {!ticking.isActive && !isWide && (
        <AddButton label="New student" disabledBecause={offlineReason} onPress={onNew} />
      )}
    </TabPage>
  );
}
