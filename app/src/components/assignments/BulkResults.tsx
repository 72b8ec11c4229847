import { countOf, formatCount, type BulkResult } from '@porchlight/domain';
import { Banner } from '../common';
import { LongGroup } from './LongGroup';

interface BulkResultsProps {
  results: BulkResult[];
  /** What was done, such as "reassigned". */
  done: string;
}

const rowOf = ({ studentName = 'Assignment', error }: BulkResult) => ({
  label: studentName,
  detail: error?.message,
});

/** A result for each record, with those that need another look first. */
export function BulkResults({ results, done }: BulkResultsProps) {
  const refused = results.filter(({ error }) => error);
  const unchanged = results.filter((result) => result.unchanged);
  const changed = results.filter((result) => !result.error && !result.unchanged);
  const summary = [
    `${countOf(changed.length, 'assignment')} ${done}.`,
    unchanged.length > 0 && `${formatCount(unchanged.length)} needed no change.`,
    refused.length > 0 && `${countOf(refused.length, 'was', 'were')} not ${done}.`,
  ];
  return (
    <>
      <Banner
        tone={refused.length > 0 ? 'warning' : 'success'}
        message={summary.filter(Boolean).join(' ')}
      />
      <LongGroup title={`Not ${done}`} tone="danger" rows={refused.map(rowOf)} />
      <LongGroup title={done} tone="success" rows={changed.map(rowOf)} />
      <LongGroup title="No change needed" rows={unchanged.map(rowOf)} />
    </>
  );
}
