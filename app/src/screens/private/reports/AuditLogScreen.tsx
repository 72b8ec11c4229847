import { AUDIT_KIND_LABELS, formatInstant } from '@porchlight/domain';
import type { AuditEvent, AuditFilters, User } from '@porchlight/domain';
import { useState } from 'react';
import { Box, Button, EmptyState, List, NotLoaded, Text } from '../../../components/common';
import { AuditEventCard } from '../../../components/reports/AuditEventCard';
import { AuditFiltersSheet } from '../../../components/reports/AuditFiltersSheet';
import { FilterBar } from '../../../components/reports/FilterBar';
import { filterLabels } from '../../../components/reports/wording';
import type { useAuditLog } from '../../../hooks/reports/useReports';
import { useSession } from '../../../hooks/useClient';
import { DetailPage } from '../../../layouts';

interface AuditLogScreenProps {
  filters: AuditFilters;
  log: ReturnType<typeof useAuditLog>;
  staff: User[] | undefined;
  onFilter: (filters: AuditFilters) => void;
  onOpenStudent: (id: string) => void;
}

function labelsFor({ filters, log, staff }: AuditLogScreenProps): string[] {
  const { kind, actorId, studentId, from, to } = filters;
  const labels = [
    studentId && (log.firstPage?.studentName ?? 'One student'),
    kind && AUDIT_KIND_LABELS[kind],
    ...filterLabels({ from, to, madeBy: actorId }, staff),
  ].flatMap((label) => label ?? []);
  return labels.length > 0 ? labels : ['Everything'];
}

export function AuditLogScreen(props: AuditLogScreenProps) {
  const { filters, log, onFilter, onOpenStudent } = props;
  const { timeZone } = useSession().district;
  const [filtering, setFiltering] = useState(false);
  const dayOf = (event?: AuditEvent) =>
    event && formatInstant(timeZone, event.at, 'dddd, MMM D, YYYY');

  function apply(chosen: AuditFilters) {
    setFiltering(false);
    onFilter(chosen);
  }

  function renderEvent({ item, index }: { item: AuditEvent; index: number }) {
    const studentId = item.studentName && item.studentId;
    return (
      <Box className="gap-2">
        {dayOf(item) !== dayOf(log.items?.[index - 1]) && (
          <Text variant="overline" color="muted" heading={2} className="ml-1 mt-2">
            {dayOf(item)}
          </Text>
        )}
        <AuditEventCard
          event={item}
          onPress={studentId ? () => onOpenStudent(studentId) : undefined}
        />
      </Box>
    );
  }

  const clear = <Button small look="tinted" label="Clear filters" onPress={() => apply({})} />;
  return (
    <DetailPage title="Audit log">
      <Box className="w-full max-w-2xl flex-1 self-center">
        <Box className="px-4 py-2">
          <FilterBar labels={labelsFor(props)} onPress={() => setFiltering(true)} />
        </Box>
        {log.items && !log.isStale ? (
          <List
            data={log.items}
            renderItem={renderEvent}
            ListEmptyComponent={
              <EmptyState icon="shield-checkmark-outline" title="No entries match" action={clear} />
            }
            // A page of sign-ins has nothing to press, and must still scroll by keyboard.
            tabIndex={0}
            paging={log}
            onRefresh={log.refetch}
          />
        ) : (
          <NotLoaded error={log.error} onRetry={log.refetch} />
        )}
      </Box>
      {filtering && (
        <AuditFiltersSheet filters={filters} onApply={apply} onClose={() => setFiltering(false)} />
      )}
    </DetailPage>
  );
}
