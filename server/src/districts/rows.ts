import type { District, Instant } from '@porchlight/domain';

export interface DistrictRow extends District {
  createdAt: Instant;
  /** Every write takes the next value, and holds this row until it commits. */
  counter: number;
  /** Drawn anew with each value of the counter, so that a restored database is told apart. */
  token: string;
  /** The counter's value when the name, years or schools last changed. */
  stamp: number;
}

export interface DistrictRows {
  districts: DistrictRow;
}

export function toDistrict({ id, name, timeZone, years, schools }: DistrictRow): District {
  return { id, name, timeZone, years, schools };
}
