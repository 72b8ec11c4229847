import type {
  AttemptFilters,
  AuditFilters,
  AuditPage,
  Overview,
  RecordFilters,
  RecordPage,
  ReferralFilters,
  ReportFilters,
} from '@porchlight/domain';
import type { Api } from '../api/types';

// A large district's year is tens of megabytes.
const DOWNLOAD_TIMEOUT_MS = 5 * 60_000;

export function reportService(api: Api) {
  const download = async (path: string, query?: object) =>
    new Uint8Array(
      await api.get<ArrayBuffer>(path, query, {
        responseType: 'arraybuffer',
        timeout: DOWNLOAD_TIMEOUT_MS,
      }),
    );
  return {
    overview: (filters: ReportFilters) => api.get<Overview>('/reports/overview', filters),
    records: (filters: RecordFilters, cursor?: string) =>
      api.get<RecordPage>('/reports/records', { ...filters, cursor }),
    auditLog: (filters: AuditFilters, cursor?: string) =>
      api.get<AuditPage>('/audit', { ...filters, cursor }),
    assignmentsCsv: (filters: ReferralFilters) => download('/exports/assignments.csv', filters),
    attemptsCsv: (filters: AttemptFilters) => download('/exports/attempts.csv', filters),
    historyPdf: (studentId: string) => download(`/students/${studentId}/history.pdf`),
    eraseStudent: (studentId: string) => api.delete(`/students/${studentId}`),
  };
}
