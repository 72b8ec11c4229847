import type { Overview, RecordFilters } from '@porchlight/domain';

export interface OverviewPartProps {
  overview: Overview;
  /** Opens the records behind a figure: those of the report that also pass these filters. */
  onOpen: (narrowing: RecordFilters) => void;
}
