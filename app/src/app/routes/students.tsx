import type { Student } from '@porchlight/domain';
import { useCallback } from 'react';
import { toast } from '../../components/common';
import { useStudent } from '../../hooks/students/useStudent';
import { useStudentFilters } from '../../hooks/students/useStudentFilters';
import { useEditStudentForm, useNewStudentForm } from '../../hooks/students/useStudentForm';
import { useStudents } from '../../hooks/students/useStudents';
import { useStudentTicking } from '../../hooks/students/useStudentTicking';
import { useStudentWork } from '../../hooks/students/useStudentWork';
import { StudentFormScreen } from '../../screens/private/students/StudentFormScreen';
import { StudentScreen } from '../../screens/private/students/StudentScreen';
import { StudentsScreen } from '../../screens/private/students/StudentsScreen';
import type { PageProps, Pages } from '../pages';
import { RosterImportRoute } from './roster';
import { Waiting } from './Waiting';

function StudentsRoute({ navigation, route }: PageProps<'Students'>) {
  const search = useStudentFilters(route.params, navigation.setParams);
  const onOpen = useCallback(
    ({ id }: Student) => navigation.navigate('Student', { id }),
    [navigation],
  );
  return (
    <StudentsScreen
      search={search}
      list={useStudents(search.filters)}
      ticking={useStudentTicking(search.filters)}
      onOpen={onOpen}
      onNew={() => navigation.navigate('NewStudent')}
      onImport={() => navigation.navigate('RosterImport')}
      onAssign={() => navigation.navigate('BulkAssign')}
    />
  );
}

function StudentRoute({ navigation, route }: PageProps<'Student'>) {
  const { id } = route.params;
  const query = useStudent(id);
  const work = useStudentWork(id);
  if (!query.data) return <Waiting title="Student" {...query} />;
  return (
    <StudentScreen
      student={query.data}
      work={work}
      onEdit={() => navigation.navigate('EditStudent', { id })}
      onAssign={() => navigation.navigate('NewAssignment', { studentId: id })}
      onOpenAssignment={(assignment) => navigation.push('Assignment', { id: assignment.id })}
      onErased={() => navigation.popTo('Tabs', { screen: 'Students' })}
    />
  );
}

function NewStudentRoute({ navigation }: PageProps<'NewStudent'>) {
  const form = useNewStudentForm(({ id }) => {
    toast.success('Student added');
    navigation.replace('Student', { id });
  });
  return (
    <StudentFormScreen
      title="New student"
      submitLabel="Add student"
      form={form}
      onOpen={({ id }) => navigation.push('Student', { id })}
    />
  );
}

function EditStudent({ student, navigation }: PageProps<'EditStudent'> & { student: Student }) {
  const form = useEditStudentForm(student, () => {
    toast.success('Student saved');
    navigation.popTo('Student', { id: student.id });
  });
  return (
    <StudentFormScreen
      title="Edit student"
      submitLabel="Save"
      form={form}
      onOpen={({ id }) => navigation.push('Student', { id })}
    />
  );
}

function EditStudentRoute(page: PageProps<'EditStudent'>) {
  const query = useStudent(page.route.params.id);
  if (!query.data) return <Waiting title="Edit student" {...query} />;
  return <EditStudent key={query.data.id} student={query.data} {...page} />;
}

const access = 'coordinator';

export const studentsPages: Pages = {
  Students: { component: StudentsRoute, title: 'Students', path: 'students', access },
  NewStudent: { component: NewStudentRoute, title: 'New student', path: 'students/new', access },
  RosterImport: {
    component: RosterImportRoute,
    title: 'Import roster',
    path: 'students/import',
    access,
  },
  Student: { component: StudentRoute, title: 'Student', path: 'students/:id', access },
  EditStudent: {
    component: EditStudentRoute,
    title: 'Edit student',
    path: 'students/:id/edit',
    access,
  },
};
