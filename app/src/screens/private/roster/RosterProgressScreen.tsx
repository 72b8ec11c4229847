import { countOf, formatCount } from '@porchlight/domain';
import { Box, EmptyState, ProgressBar } from '../../../components/common';
import { StopImportGuard } from '../../../components/roster/StopImportGuard';
import type { RosterProgress } from '../../../hooks/roster/useRosterImport';
import { DetailPage, PageScroll } from '../../../layouts';

const TASKS = {
  preview: { icon: 'git-compare-outline', title: 'Comparing with your students…' },
  import: { icon: 'cloud-upload-outline', title: 'Importing…' },
} as const;

export function RosterProgressScreen({ task, done, total }: RosterProgress) {
  return (
    <DetailPage title="Import roster">
      <PageScroll>
        <EmptyState
          {...TASKS[task]}
          hint={
            total > 0 ? `${formatCount(done)} of ${countOf(total, 'student')}` : 'Reading the rows'
          }
          action={
            <Box className="w-64">
              <ProgressBar label={TASKS[task].title} done={done} total={total} />
            </Box>
          }
        />
      </PageScroll>
      {task === 'import' && <StopImportGuard />}
    </DetailPage>
  );
}
