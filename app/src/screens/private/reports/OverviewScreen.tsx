import { countedBy, recordsBehind } from '@porchlight/domain';
import type { Overview, RecordFilters, ReportFilters, User } from '@porchlight/domain';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { Banner, Box, Button, EmptyState, IconButton, NotLoaded } from '../../../components/common';
import { AnswerTimes } from '../../../components/overview/AnswerTimes';
import { Headlines } from '../../../components/overview/Headlines';
import { Reasons } from '../../../components/overview/Reasons';
import { ReportFiltersSheet } from '../../../components/overview/ReportFiltersSheet';
import { TallyTable } from '../../../components/overview/TallyTable';
import { WeeklyTrend } from '../../../components/overview/WeeklyTrend';
import { ExportSheet } from '../../../components/reports/ExportSheet';
import { FilterBar } from '../../../components/reports/FilterBar';
import { filterLabels } from '../../../components/reports/wording';
import { useSession } from '../../../hooks/useClient';
import { useToday } from '../../../hooks/useToday';
import { PageScroll } from '../../../layouts';

interface FiguresProps {
  overview: Overview;
  /** `row` is the advocate or the school, for a figure in one of the tables. */
  onOpen: (narrowing: RecordFilters, row?: ReportFilters) => void;
}

function Breakdowns(part: FiguresProps) {
  const { overview, onOpen } = part;
  return (
    <>
      <WeeklyTrend {...part} />
      <Box className="flex-row flex-wrap gap-5">
        <Box className="shrink grow basis-80">
          <Reasons {...part} />
        </Box>
        <Box className="shrink grow basis-96">
          <AnswerTimes {...part} />
        </Box>
      </Box>
      {useSession().isCoordinator && (
        <>
          <TallyTable
            title="By advocate"
            rows={overview.advocates}
            referred={overview.referred}
            onOpen={(records, { id }) => onOpen(records, { advocateId: id })}
          />
          <TallyTable
            title="By school"
            rows={overview.schools}
            referred={overview.referred}
            onOpen={(records, { id }) => onOpen(records, { school: id })}
          />
        </>
      )}
    </>
  );
}

function Figures(part: FiguresProps) {
  // The headlines fill most of the screen, so they are shown before the rest is drawn.
  const isFirstPaint = useDeferredValue(false, true);
  return (
    <>
      <Headlines {...part} />
      {!isFirstPaint && <Breakdowns {...part} />}
    </>
  );
}

const hasFigures = ({ assignments, answerTimes }: Overview) =>
  assignments > 0 ||
  Object.values(answerTimes).some((times) => times.some(({ attempts }) => attempts > 0));

interface OverviewScreenProps {
  filters: ReportFilters;
  overview: Overview | undefined;
  error: unknown;
  staff: User[] | undefined;
  onRetry: () => unknown;
  onFilter: (filters: ReportFilters) => void;
  onOpenRecords: (filters: RecordFilters) => void;
  /** Links to related pages, at the end. */
  children?: ReactNode;
}

/** A coordinator's Overview and an advocate's My figures, without the page's header. */
export function OverviewScreen({ filters, overview, error, staff, ...props }: OverviewScreenProps) {
  const today = useToday();
  const [sheet, setSheet] = useState<'filters' | 'export'>();
  const close = () => setSheet(undefined);
  const { referrals, attempts } = countedBy(filters, today);
  const open: FiguresProps['onOpen'] = (narrowing, row) =>
    props.onOpenRecords(recordsBehind({ ...filters, ...row }, narrowing, today));
  return (
    <PageScroll full>
      <FilterBar labels={filterLabels(filters, staff)} onPress={() => setSheet('filters')}>
        <IconButton icon="download-outline" label="Export" onPress={() => setSheet('export')} />
      </FilterBar>
      {!overview && <NotLoaded error={error} onRetry={props.onRetry} />}
      {overview && Boolean(error) && (
        <Banner
          tone="warning"
          message="These figures may be out of date."
          action={<Button small look="link" label="Try again" onPress={props.onRetry} />}
        />
      )}
      {overview && hasFigures(overview) && <Figures overview={overview} onOpen={open} />}
      {overview && !hasFigures(overview) && (
        <EmptyState
          icon="stats-chart-outline"
          title="Nothing to count yet"
          hint="Figures appear once work is assigned. To see earlier work, choose another year or other filters."
        />
      )}
      {props.children}
      {sheet === 'filters' && (
        <ReportFiltersSheet
          filters={filters}
          onClose={close}
          onApply={(chosen) => {
            close();
            props.onFilter(chosen);
          }}
        />
      )}
      {sheet === 'export' && (
        <ExportSheet filters={referrals} attemptFilters={attempts} onClose={close} />
      )}
    </PageScroll>
  );
}
