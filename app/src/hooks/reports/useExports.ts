import { CSV_MIME_TYPE } from '@porchlight/domain';
import type { AttemptFilters, ReferralFilters } from '@porchlight/domain';
import { shareFile } from '../../platform/shareFile';
import { useServices } from '../useClient';
import { useToday } from '../useToday';

/** Each fetches a file and hands it over. Names outlive files in download lists, so name no child. */
export function useExports() {
  const { reports } = useServices();
  const today = useToday();
  const share = async (name: string, mimeType: string, download: Promise<Uint8Array>) =>
    shareFile({ name, mimeType, bytes: await download });
  return {
    assignments: (filters: ReferralFilters) =>
      share(`assignments-${today}.csv`, CSV_MIME_TYPE, reports.assignmentsCsv(filters)),
    attempts: (filters: AttemptFilters) =>
      share(`attempts-${today}.csv`, CSV_MIME_TYPE, reports.attemptsCsv(filters)),
    history: (studentId: string) =>
      share(`contact-history-${today}.pdf`, 'application/pdf', reports.historyPdf(studentId)),
  };
}
