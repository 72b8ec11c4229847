import { countOf, type BulkResult } from '@porchlight/domain';
import { View } from 'react-native';
import { Banner, Icon, RowText } from '../common';
import { LongGroup } from './LongGroup';

interface BulkResultsProps {
  results: BulkResult[];
  /** What was done, such as "reassigned". */
  done: string;
}

/** A result for each record, with those that need another look first. */
export function BulkResults({ results, done }: BulkResultsProps) {
  const refused = results.filter(({ error }) => error);
  const unchanged = results.filter((result) => result.unchanged);
  const changed = results.filter((result) => !result.error && !result.unchanged);
  const row = ({ id, studentName, error }: BulkResult) => (
    <View key={id} className="flex-row items-center gap-3 py-2.5">
      <Icon
        name={error ? 'alert-circle' : 'checkmark-circle'}
        color={error ? 'danger' : 'success'}
      />
      <RowText label={studentName ?? 'An assignment that is gone'} detail={error?.message} />
    </View>
  );
  const summary = [
    `${countOf(changed.length, 'assignment')} ${done}.`,
    unchanged.length > 0 && `${countOf(unchanged.length, 'needed', 'needed')} no change.`,
    refused.length > 0 && `${countOf(refused.length, 'was', 'were')} not ${done}.`,
  ];
  return (
    <>
      <Banner
        tone={refused.length > 0 ? 'warning' : 'success'}
        message={summary.filter(Boolean).join(' ')}
      />
      <LongGroup title={`Not ${done}`} items={refused} row={row} />
      <LongGroup title={done} items={changed} row={row} />
      <LongGroup title="No change needed" items={unchanged} row={row} />
    </>
  );
}
