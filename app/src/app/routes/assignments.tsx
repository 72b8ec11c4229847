import { AssignmentCard } from '../../components/assignments/AssignmentCard';
import { List } from '../../components/common';
import { useServices, useSession, useWork } from '../../hooks/useClient';
import { usePagedQuery } from '../../hooks/useServerData';
import { TabPage } from '../../layouts';
import type { PageProps, Pages } from '../pages';

function Assignments({ navigation }: PageProps<'Assignments'>) {
  const { isCoordinator } = useSession();
  const { assignments } = useServices();
  const held = useWork((work) => work.assignments);
  const { items } = usePagedQuery(
    ['assignments'],
    (cursor) => assignments.list({ cursor }),
    isCoordinator,
  );
  return (
    <TabPage lead="Your" title="Assignments">
      <List
        data={items ?? [...held.values()]}
        renderItem={({ item }) => (
          <AssignmentCard
            assignment={item}
            onPress={() => navigation.navigate('Assignment', { id: item.id })}
          />
        )}
      />
    </TabPage>
  );
}

export const assignmentsPages: Pages = {
  Assignments: { component: Assignments, title: 'Assignments', path: '', access: 'staff' },
};
