import {
  academicYearOf,
  auditFiltersSchema,
  countsAttempts,
  recordFiltersSchema,
  reportFiltersSchema,
} from '@porchlight/domain';
import { useNavigation } from '@react-navigation/native';
import { Group, GroupRow } from '../../components/common';
import { useExports } from '../../hooks/reports/useExports';
import { useAuditLog, useOverview, useRecords } from '../../hooks/reports/useReports';
import { asParams, useUrlFilters } from '../../hooks/reports/useUrlFilters';
import { useAdvocates } from '../../hooks/team/useAdvocates';
import { useSession } from '../../hooks/useClient';
import { useToday } from '../../hooks/useToday';
import { DetailPage, TabPage } from '../../layouts';
import { AuditLogScreen } from '../../screens/private/reports/AuditLogScreen';
import { OverviewScreen } from '../../screens/private/reports/OverviewScreen';
import { RecordsScreen } from '../../screens/private/reports/RecordsScreen';
import type { PageProps, Pages } from '../pages';

function Report(page: PageProps<'Overview'> | PageProps<'MyFigures'>) {
  const navigation = useNavigation();
  const { user, isCoordinator } = useSession();
  const thisYear = academicYearOf(useToday());
  const [chosen, setFilters] = useUrlFilters(reportFiltersSchema, page);
  const filters = {
    ...chosen,
    ...(!chosen.from && { year: chosen.year ?? thisYear }),
    ...(!isCoordinator && { advocateId: user.id }),
  };
  const { overview, error, refetch } = useOverview(filters);
  return (
    <OverviewScreen
      filters={filters}
      overview={overview}
      error={error}
      staff={useAdvocates().everyone}
      onRetry={refetch}
      onFilter={setFilters}
      onOpenRecords={(records) => navigation.navigate('Records', asParams(records))}
    >
      {isCoordinator && (
        <Group title="More records">
          <GroupRow
            icon="car-outline"
            label="Team mileage"
            onPress={() => navigation.navigate('Mileage')}
          />
          <GroupRow
            icon="shield-checkmark-outline"
            label="Audit log"
            onPress={() => navigation.navigate('AuditLog')}
          />
        </Group>
      )}
    </OverviewScreen>
  );
}

function OverviewRoute(page: PageProps<'Overview'>) {
  return (
    <TabPage lead="Your district’s" title="Overview">
      <Report {...page} />
    </TabPage>
  );
}

function MyFiguresRoute(page: PageProps<'MyFigures'>) {
  return (
    <DetailPage title="My figures">
      <Report {...page} />
    </DetailPage>
  );
}

function RecordsRoute(page: PageProps<'Records'>) {
  const { navigation } = page;
  const [filters] = useUrlFilters(recordFiltersSchema, page);
  const opensStudents = useSession().isCoordinator && filters.unit === 'student';
  const files = useExports();
  const exportFile = countsAttempts(filters.unit) ? files.attempts : files.assignments;
  return (
    <RecordsScreen
      filters={filters}
      records={useRecords(filters)}
      staff={useAdvocates().everyone}
      onExport={() => exportFile(filters)}
      onOpen={({ studentId, assignmentId }) =>
        opensStudents
          ? navigation.navigate('Student', { id: studentId })
          : navigation.navigate('Assignment', { id: assignmentId })
      }
    />
  );
}

function AuditLogRoute(page: PageProps<'AuditLog'>) {
  const [filters, setFilters] = useUrlFilters(auditFiltersSchema, page);
  return (
    <AuditLogScreen
      filters={filters}
      log={useAuditLog(filters)}
      staff={useAdvocates().everyone}
      onFilter={setFilters}
      onOpenStudent={(id) => page.navigation.navigate('Student', { id })}
    />
  );
}

export const reportsPages: Pages = {
  Overview: {
    component: OverviewRoute,
    title: 'Overview',
    path: 'overview',
    access: 'coordinator',
  },
  MyFigures: {
    component: MyFiguresRoute,
    title: 'My figures',
    path: 'my-figures',
    access: 'advocate',
  },
  Records: { component: RecordsRoute, title: 'Records', path: 'records', access: 'staff' },
  AuditLog: {
    component: AuditLogRoute,
    title: 'Audit log',
    path: 'audit-log',
    access: 'coordinator',
  },
};
