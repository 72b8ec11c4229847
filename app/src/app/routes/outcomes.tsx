import { NotLoaded } from '../../components/common';
import { useAssignment } from '../../hooks/door/useAssignment';
import type { Pages } from '../pages';

export function AssignmentPane({ id }: { id: string; onClose: () => void }) {
  const { error, refetch } = useAssignment(id);
  return <NotLoaded error={error} onRetry={refetch} />;
}

export const outcomesPages: Pages = {};
