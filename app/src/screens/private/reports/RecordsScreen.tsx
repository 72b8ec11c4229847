import { countOf, type CaseLine, type RecordFilters, type User } from '@porchlight/domain';
import { Box, EmptyState, IconButton, List, NotLoaded, Text } from '../../../components/common';
import { RecordCard } from '../../../components/reports/RecordCard';
import { filterLabels, recordsTitle } from '../../../components/reports/wording';
import type { useRecords } from '../../../hooks/reports/useReports';
import { DetailPage } from '../../../layouts';

interface RecordsScreenProps {
  filters: RecordFilters;
  records: ReturnType<typeof useRecords>;
  staff: User[] | undefined;
  onOpen: (line: CaseLine) => void;
  onExport: () => Promise<void>;
}

export function RecordsScreen({ filters, records, staff, onOpen, onExport }: RecordsScreenProps) {
  const { items, firstPage, error, refetch } = records;
  const header = (
    <Box className="gap-0.5 pb-4 pt-2">
      <Text variant="name" heading={2}>
        {countOf(firstPage?.total ?? 0, filters.unit)}
      </Text>
      <Text variant="secondary" color="muted">
        {filterLabels(filters, staff).join(' · ') || 'All years'}
      </Text>
    </Box>
  );
  return (
    <DetailPage
      title={recordsTitle(filters)}
      action={
        <IconButton icon="download-outline" label="Export these records" onPress={onExport} />
      }
    >
      {items ? (
        <Box className="w-full max-w-2xl flex-1 self-center">
          <List
            data={items}
            drawDistance={300}
            ListHeaderComponent={header}
            ListEmptyComponent={
              <EmptyState
                icon="file-tray-outline"
                title="No records"
                hint="Go back and choose another figure or period."
              />
            }
            renderItem={({ item }) => (
              <RecordCard record={item} unit={filters.unit} onOpen={onOpen} />
            )}
            paging={records}
            onRefresh={refetch}
          />
        </Box>
      ) : (
        <NotLoaded error={error} onRetry={refetch} />
      )}
    </DetailPage>
  );
}
