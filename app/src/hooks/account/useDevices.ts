import { useQuery } from '@tanstack/react-query';
import { useServices } from '../useClient';

export function useDevices() {
  const { account } = useServices();
  const { data, error, refetch } = useQuery({
    queryKey: ['sessions'],
    queryFn: account.devices,
    staleTime: 0,
  });
  return {
    devices: data?.items,
    error,
    onRetry: () => refetch(),
    onSignOut: (id: string) => account.signOutDevice(id).finally(refetch),
  };
}
