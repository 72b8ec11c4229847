import { wallTimeIn } from '../common';
import { csvFile } from '../reports';
import type { Month, Trip } from './mileage';

export const mileageFileName = (month: Month) => `mileage-${month}.csv`;

/** One row a leg. */
export function mileageCsv(trips: Trip[], timeZone: string): string {
  const rows = trips.flatMap(({ advocateName, date, legs }) =>
    legs.map(({ from, to, arrivedAt, miles, approximate }) => [
      advocateName,
      date,
      from,
      to,
      arrivedAt ? wallTimeIn(timeZone, arrivedAt).slice(11) : '',
      miles.toFixed(1),
      approximate ? 'yes' : 'no',
    ]),
  );
  return csvFile([['advocate', 'date', 'from', 'to', 'arrived', 'miles', 'approximate'], ...rows]);
}
