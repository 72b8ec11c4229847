import type { AuditFilters, RecordFilters, ReportFilters } from '@porchlight/domain';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../useClient';
import { usePagedQuery } from '../useServerData';

export function useOverview(filters: ReportFilters) {
  const { reports } = useServices();
  const { data, error, refetch } = useQuery({
    queryKey: ['reports', 'overview', filters],
    queryFn: () => reports.overview(filters),
    // A tab stays mounted, and would have the district recounted at every change.
    enabled: useIsFocused(),
  });
  return { overview: data, error, refetch: () => refetch() };
}

export function useRecords(filters: RecordFilters) {
  const { reports } = useServices();
  return usePagedQuery(['reports', 'records', filters], (cursor) =>
    reports.records(filters, cursor),
  );
}

export function useAuditLog(filters: AuditFilters) {
  const { reports } = useServices();
  return usePagedQuery(['audit', filters], (cursor) => reports.auditLog(filters, cursor));
}
