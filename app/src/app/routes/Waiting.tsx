import { NotLoaded } from '../../components/common';
import { DetailPage } from '../../layouts';

interface WaitingProps {
  title: string;
  error: unknown;
  refetch: () => unknown;
}

/** A page whose record has not come yet, or could not. */
export function Waiting({ title, error, refetch }: WaitingProps) {
  return (
    <DetailPage title={title}>
      <NotLoaded error={error} onRetry={refetch} />
    </DetailPage>
  );
}
