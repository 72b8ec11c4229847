import { countOf, CSV_MIME_TYPE, csvFile, formatCount, ROSTER_FIELDS } from '@porchlight/domain';
import type { Problem, RosterField, RosterSummary } from '@porchlight/domain';
import { shareFile } from '../../platform/shareFile';
import { LongGroup } from '../assignments/LongGroup';
import { Banner, Box, Button, Section, StatCard } from '../common';

const fieldLabel = (name: string) =>
  name === 'contacts' ? 'Other contacts' : ROSTER_FIELDS[name as RosterField].label;

const downloadProblems = (problems: Problem[]) =>
  shareFile({
    name: 'roster-problems.csv',
    mimeType: CSV_MIME_TYPE,
    bytes: csvFile([['line', 'cause'], ...problems.map(({ line, message }) => [line, message])]),
  });

const COUNT_LOOKS = {
  new: { caption: 'New', icon: 'person-add-outline', tone: 'success' },
  changed: { caption: 'Changed', icon: 'create-outline', tone: 'accent' },
  unchanged: { caption: 'Unchanged', icon: 'checkmark', tone: 'muted' },
  problems: { caption: 'Problems', icon: 'alert-circle-outline', tone: 'danger' },
} as const;

type Counted = keyof typeof COUNT_LOOKS;

function CountRow({ names, counts }: { names: Counted[]; counts: Record<Counted, number> }) {
  return (
    <Box className="flex-row gap-3">
      {names.map((name) => (
        <StatCard
          key={name}
          {...COUNT_LOOKS[name]}
          {...(counts[name] === 0 && { tone: 'muted' })}
          figure={formatCount(counts[name])}
          className="flex-1"
        />
      ))}
    </Box>
  );
}

/** What an import will do, or has done. */
export function RosterFindings({
  summary,
  otherPeople = 0,
}: {
  summary: RosterSummary;
  otherPeople?: number;
}) {
  const { changedFields, zerosRestored, problems } = summary;
  const counts = { ...summary.counts, problems: problems.length };
  return (
    <>
      <Box className="gap-3">
        <CountRow names={['new', 'changed']} counts={counts} />
        <CountRow names={['unchanged', 'problems']} counts={counts} />
      </Box>
      {zerosRestored > 0 && (
        <Banner
          tone="accent"
          message={`${countOf(zerosRestored, 'student number')} matched except for leading zeros, which Excel drops. The zeros are kept.`}
        />
      )}
      {otherPeople > 0 && (
        <Banner
          tone="muted"
          message={`Skipping ${countOf(otherPeople, 'row')} for staff and guardians.`}
        />
      )}
      {changedFields.size > 0 && (
        <Section title="Changes">
          <LongGroup
            shownAtFirst={changedFields.size}
            rows={[...changedFields].map(([name, count]) => ({
              label: fieldLabel(name),
              detail: countOf(count, 'student'),
            }))}
          />
        </Section>
      )}
      {problems.length > 0 && (
        <Section
          title="Rows to fix"
          aside={
            <Button
              small
              look="link"
              icon="download-outline"
              label="Download problems"
              onPress={() => downloadProblems(problems)}
            />
          }
        >
          <LongGroup
            tone="danger"
            rows={problems.map(({ line, message }) => ({ label: `Line ${line}`, detail: message }))}
          />
        </Section>
      )}
    </>
  );
}
