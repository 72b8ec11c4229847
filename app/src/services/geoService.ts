import type { DistanceTable, DistrictMap, Leg, Point } from '@porchlight/domain';
import type { Api } from '../api/types';

export const geoService = (api: Api) => ({
  geocode: (address: string) => api.post<{ location: Point | null }>('/geo/geocode', { address }),
  legs: (points: Point[]) => api.post<{ legs: Leg[] }>('/geo/legs', { points }),
  matrix: (points: Point[]) => api.post<DistanceTable>('/geo/matrix', { points }),
  map: () => api.get<{ map: DistrictMap | null }>('/geo/map'),
});
