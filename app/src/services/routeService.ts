import type {
  AdvocateMileage,
  AssignmentDetail,
  Month,
  Page,
  Route,
  RouteFilters,
  Trip,
} from '@porchlight/domain';
import type { Api } from '../api/types';

/** Reads for coordinators. An advocate's routes are on the device, and change through the queue. */
export const routeService = (api: Api) => ({
  list: (filters: RouteFilters, cursor?: string) =>
    api.get<Page<Route>>('/routes', { ...filters, cursor }),
  get: (id: string) => api.get<Route>(`/routes/${encodeURIComponent(id)}`),
  assignments: (id: string) =>
    api.get<Page<AssignmentDetail>>(`/routes/${encodeURIComponent(id)}/assignments`),
  teamMileage: (month: Month) => api.get<{ advocates: AdvocateMileage[] }>('/mileage', { month }),
  trips: (month: Month, advocateId: string) =>
    api.get<{ trips: Trip[] }>('/mileage/trips', { month, advocateId }),
  mileageCsv: (month: Month, advocateId?: string) =>
    api.get<ArrayBuffer>(
      '/exports/mileage.csv',
      { month, advocateId },
      { responseType: 'arraybuffer' },
    ),
});
