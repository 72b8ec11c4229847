import {
  academicYearOf,
  CSV_MIME_TYPE,
  mileageCsv,
  mileageFileName,
  tripsIn,
  type Month,
} from '@porchlight/domain';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { shareFile } from '../../platform/shareFile';
import { useClient, useOfflineReason, useServices, useSession, useWork } from '../useClient';

const shareLog = (month: Month, bytes: Uint8Array | string) =>
  shareFile({ name: mileageFileName(month), mimeType: CSV_MIME_TYPE, bytes });

function useServerLog(month: Month, advocateId?: string) {
  const { routes } = useServices();
  return {
    share: async () => shareLog(month, new Uint8Array(await routes.mileageCsv(month, advocateId))),
    cannotShare: useOfflineReason(),
  };
}

export function useTeamMileage(month: Month) {
  const { routes } = useServices();
  const { data, error, refetch } = useQuery({
    queryKey: ['mileage', month],
    queryFn: () => routes.teamMileage(month),
  });
  return { rows: data?.advocates, error, refetch, ...useServerLog(month) };
}

/** An advocate's own log is worked out on the device. With `advocateId` it is the server's. */
export function useTrips(month: Month, advocateId?: string) {
  const client = useClient();
  const { timeZone } = useSession().district;
  const routes = useWork((work) => (work.ready ? work.routes : undefined));
  const own = useMemo(
    () => routes && tripsIn(month, routes.values(), timeZone),
    [month, routes, timeZone],
  );
  const serverLog = useServerLog(month, advocateId);
  const { data, error, refetch } = useQuery({
    queryKey: ['mileage', month, 'trips', advocateId],
    queryFn: advocateId ? () => client.services.routes.trips(month, advocateId) : skipToken,
  });
  // A device that ran short of storage may have let an old year go.
  const year = academicYearOf(`${month}-01`);
  const loading = useQuery({
    queryKey: ['mileage', 'year', year],
    queryFn: advocateId ? skipToken : () => client.loadYear(year).then(() => true),
  });
  if (advocateId) return { rows: data?.trips, error, refetch, ...serverLog };
  return {
    rows: loading.data ? own : undefined,
    error: loading.error,
    refetch: () => Promise.all([client.syncNow(), loading.refetch()]),
    share: () => shareLog(month, mileageCsv(own ?? [], timeZone)),
  };
}
