import { countOf } from '@porchlight/domain';
import type { ReferralSource, ReferralSourcing } from '../../hooks/assigning/useReferralSource';
import { Banner, Box, Button, Group, GroupRow } from '../common';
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
        <Box className="gap-3">
          <Banner
            tone="warning"
            title="Which comes first in this file’s dates?"
            message={`${ambiguousDate} can be read two ways.`}
          />
          <Box className="flex-row gap-3">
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
          </Box>
        </Box>
      ) : (
        rows.length === 0 && <ProblemRows problems={problems} />
      )}
    </>
  );
}
