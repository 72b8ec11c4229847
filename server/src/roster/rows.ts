import type { RosterSettings } from '@porchlight/domain';

export interface RosterRows {
  /** One for each district, with the district's own id. */
  rosterSettings: RosterSettings & { districtId: string; id: string };
}
