import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { TileSource } from '../../platform/map/types';
import { useClient, useOnline } from '../useClient';

/** The district's street map, or null while there is none to be had. */
export function useTileSource(isWanted: boolean): TileSource | null {
  const client = useClient();
  const online = useOnline();
  const { data } = useQuery({
    queryKey: ['geo', 'map'],
    queryFn: client.services.geo.map,
    enabled: online && isWanted,
  });
  const map = data?.map;
  return useMemo(
    () => (map ? { ...map, authorization: () => client.authorization() } : null),
    [map, client],
  );
}
