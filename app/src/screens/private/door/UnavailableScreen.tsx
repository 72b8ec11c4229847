import { EmptyState, NotLoaded } from '../../../components/common';
import { DetailPage } from '../../../layouts';

interface UnavailableScreenProps {
  title: string;
  /** Why the record, which did load, cannot be changed. */
  lockedBecause?: string;
  error: Error | null;
  refetch: () => unknown;
}

/** Stands in for a form whose record is loading, missing or read-only. */
export function UnavailableScreen({
  title,
  lockedBecause,
  error,
  refetch,
}: UnavailableScreenProps) {
  return (
    <DetailPage title={title}>
      {lockedBecause ? (
        <EmptyState icon="lock-closed-outline" title="Read-only" hint={lockedBecause} />
      ) : (
        <NotLoaded error={error} onRetry={refetch} />
      )}
    </DetailPage>
  );
}
