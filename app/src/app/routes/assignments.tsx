import { UUID_PATTERN } from '@porchlight/domain';
import { useCallback, useMemo } from 'react';
import { SidePane } from '../../components/assignments/SidePane';
import { useAssignmentList } from '../../hooks/assignments/useAssignmentList';
import { useListView } from '../../hooks/assignments/useListView';
import { useSelection } from '../../hooks/assignments/useSelection';
import { useTodaysRoute } from '../../hooks/assignments/useTodaysRoute';
import { useOfflineReason, useSession } from '../../hooks/useClient';
import { useIsWide } from '../../hooks/useIsWide';
import { useSteadyUnderSheets } from '../../hooks/openSheets';
import { PageFrame } from '../../layouts';
import { AssignmentCardsScreen } from '../../screens/private/assignments/AssignmentCardsScreen';
import { AssignmentTableScreen } from '../../screens/private/assignments/AssignmentTableScreen';
import type { PageProps, Pages } from '../pages';
import { BulkAssign, EditAssignment, NewAssignment } from './assignmentForms';
import { AssignmentPane } from './outcomes';

function Assignments({ navigation, route: { params } }: PageProps<'Assignments'>) {
  const { user, isCoordinator } = useSession();
  const isWide = useSteadyUnderSheets(useIsWide());
  const listView = useListView(params, navigation.setParams);
  const list = useAssignmentList(listView.view);
  const selection = useSelection(listView.view, list.items);
  const route = useTodaysRoute();
  const onOpen = useCallback(
    ({ id }: { id: string }) =>
      isWide ? navigation.setParams({ selected: id }) : navigation.navigate('Assignment', { id }),
    [isWide, navigation],
  );
  const assigning = {
    onNew: () => navigation.navigate('NewAssignment'),
    onFromFile: () => navigation.navigate('BulkAssign'),
    disabledBecause: useOfflineReason(),
  };
  const routeLink = useMemo(
    () => ({
      route,
      onPress: () =>
        route ? navigation.navigate('Route', { id: route.id }) : navigation.navigate('Routes'),
    }),
    [route, navigation],
  );
  const screen = {
    greeting: `Hello, ${user.name.split(' ')[0]}`,
    ...{ list, listView, selection, onOpen },
    ...(isCoordinator ? { assigning } : { routeLink }),
  };
  const openId = params?.selected?.match(UUID_PATTERN)?.[0];
  const closeDetail = () => navigation.setParams({ selected: undefined });
  if (isWide) {
    return (
      <AssignmentTableScreen
        {...screen}
        openId={openId}
        Detail={AssignmentPane}
        onCloseDetail={closeDetail}
      />
    );
  }
  if (!openId) return <AssignmentCardsScreen {...screen} />;
  // It was opened beside the table, before the screen was turned or narrowed.
  return (
    <PageFrame aboveTabBar>
      <SidePane className="flex-1" onClose={closeDetail}>
        <AssignmentPane id={openId} onClose={closeDetail} />
      </SidePane>
    </PageFrame>
  );
}

export const assignmentsPages: Pages = {
  Assignments: { component: Assignments, title: 'Assignments', path: '', access: 'staff' },
  NewAssignment: {
    component: NewAssignment,
    title: 'New assignment',
    path: 'assignments/new',
    access: 'coordinator',
  },
  EditAssignment: {
    component: EditAssignment,
    title: 'Edit assignment',
    path: 'assignments/:id/edit',
    access: 'coordinator',
  },
  BulkAssign: {
    component: BulkAssign,
    title: 'Assign in bulk',
    path: 'assignments/bulk',
    access: 'coordinator',
  },
};
