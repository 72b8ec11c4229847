import type { TeamMember } from '@porchlight/domain';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useServices, useSession } from '../useClient';

const takesWork = ({ role, active }: TeamMember) => role === 'advocate' && active;

/** The team by name. Both lists are undefined until loaded, and always for an advocate. */
export function useAdvocates() {
  const { team } = useServices();
  const { data, error, refetch } = useQuery({
    queryKey: ['users'],
    queryFn: team.list,
    enabled: useSession().isCoordinator,
  });
  const advocates = useMemo(() => data?.filter(takesWork), [data]);
  const reload = useCallback(() => refetch({ cancelRefetch: false }), [refetch]);
  return { advocates, everyone: data, error, refetch: reload };
}
