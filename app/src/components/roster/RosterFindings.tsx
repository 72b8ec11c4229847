import { countOf, CSV_MIME_TYPE, csvFile, ROSTER_FIELDS } from '@porchlight/domain';
import type { Problem, RosterField, RosterSummary } from '@porchlight/domain';
import { View } from 'react-native';
import { shareFile } from '../../platform/shareFile';
import { LongGroup } from '../assignments/LongGroup';
import { Banner, Button, Section, StatCard } from '../common';

const figure = (count: number) => count.toLocaleString('en-US');

const fieldLabel = (name: string) =>
  name === 'contacts' ? 'Other contacts' : ROSTER_FIELDS[name as RosterField].label;

const downloadProblems = (problems: Problem[]) =>
  shareFile({
    name: 'roster-problems.csv',
    mimeType: CSV_MIME_TYPE,
    bytes: csvFile([['line', 'cause'], ...problems.map(({ line, message }) => [line, message])]),
  });

function Counts({ summary: { counts, problems } }: { summary: RosterSummary }) {
  return (
    <View className="gap-3">
      <View className="flex-row gap-3">
        <StatCard
          icon="person-add-outline"
          tone="success"
          caption="New"
          figure={figure(counts.new)}
          className="flex-1"
        />
        <StatCard
          icon="create-outline"
          caption="Changed"
          figure={figure(counts.changed)}
          className="flex-1"
        />
      </View>
      <View className="flex-row gap-3">
        <StatCard
          icon="checkmark"
          tone="muted"
          caption="Unchanged"
          figure={figure(counts.unchanged)}
          className="flex-1"
        />
        <StatCard
          icon="alert-circle-outline"
          tone={problems.length > 0 ? 'danger' : 'muted'}
          caption="Problems"
          figure={figure(problems.length)}
          className="flex-1"
        />
      </View>
    </View>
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
  return (
    <>
      <Counts summary={summary} />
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
