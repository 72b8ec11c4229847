import { countOf } from '@porchlight/domain';
import { View } from 'react-native';
import type { ReferralSource, ReferralSourcing } from '../../hooks/assigning/useReferralSource';
import { Banner, Button, Group, GroupRow } from '../common';
import { ProblemRows } from './ProblemRows';

export function ReferralSourceCard({
  source,
  chooseFile,
  chooseDateOrder,
}: ReferralSourcing & { source: ReferralSource }) {
  const { name, file, rows, problems, ambiguousDate } = source;
  const unreadable =
    problems.length > 0 && !ambiguousDate && `${countOf(problems.length, 'row')} with a problem`;
  const size = ambiguousDate
    ? countOf(rows.length + problems.length, 'row')
    : countOf(rows.length, file ? 'referral' : 'student');
  return (
    <>
      <Group>
        <GroupRow
          icon={file ? 'document-text-outline' : 'school-outline'}
          label={name}
          detail={[size, unreadable].filter(Boolean).join(', ')}
          trailing={
            <Button
              small
              look="link"
              label={file ? 'Change file' : 'Use a file'}
              onPress={chooseFile}
            />
          }
        />
      </Group>
      {ambiguousDate ? (
        <View className="gap-3">
          <Banner
            tone="warning"
            title="Which comes first in this file’s dates?"
            message={`${ambiguousDate} can be read two ways.`}
          />
          <View className="flex-row gap-3">
            <Button
              small
              look="tinted"
              label="Month first (US)"
              onPress={() => chooseDateOrder('monthFirst')}
              className="flex-1"
            />
            <Button
              small
              look="secondary"
              label="Day first"
              onPress={() => chooseDateOrder('dayFirst')}
              className="flex-1"
            />
          </View>
        </View>
      ) : (
        rows.length === 0 && <ProblemRows problems={problems} />
      )}
    </>
  );
}
