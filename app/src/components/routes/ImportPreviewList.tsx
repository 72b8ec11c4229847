import { countOf, MAX_STOPS, studentName } from '@porchlight/domain';
import type { ImportPreview, LeftOutRow, MatchedRow, Route } from '@porchlight/domain';
import clsx from 'clsx';
import { memo, useMemo, type ReactNode } from 'react';
import { TINT_CLASSES, type Tone } from '../../theme';
import { Banner, Box, Card, List, Pill, Text } from '../common';
import { alreadyOn } from './wording';

interface Line {
  id: string;
  line: number;
  verdict: string;
  tone: Tone;
  who?: string;
  detail: string;
  warnings?: string[];
}

const leftOut = (rows: LeftOutRow[], verdict: string, tone: Tone) =>
  rows.map(({ reason, ...row }, index): Line => ({
    ...row,
    id: `${verdict} ${index}`,
    verdict,
    tone,
    detail: reason,
  }));

function matchedLine({ line, visit, stop, zerosRestored }: MatchedRow, plannedOn?: Route): Line {
  const { student } = visit;
  const warnings = [
    zerosRestored && `Read as ID ${student.studentNumber}, with its zeros put back`,
    plannedOn && alreadyOn(plannedOn),
  ];
  return {
    id: visit.id,
    line,
    verdict: 'Matched',
    tone: 'success',
    who: studentName(student),
    detail: stop.address ? `${stop.address} (for this stop only)` : student.address,
    warnings: warnings.flatMap((warning) => warning || []),
  };
}

const LineCard = memo(function LineCard({ line, verdict, tone, who, detail, warnings }: Line) {
  return (
    <Card flush className="gap-0.5 px-4 py-3">
      <Box className="flex-row items-center gap-2">
        <Text variant="title" className="flex-1">
          {who ?? 'Unreadable row'}
        </Text>
        <Pill label={verdict} tone={tone} />
      </Box>
      <Text variant="secondary" color="muted">
        {[`Line ${line}`, detail].filter(Boolean).join(' · ')}
      </Text>
      {warnings?.map((warning) => (
        <Text key={warning} variant="badge" color="warning">
          {warning}
        </Text>
      ))}
    </Card>
  );
});

function Count({ count, label, tone }: { count: number; label: string; tone: Tone }) {
  const color = count > 0 ? tone : 'muted';
  return (
    <Box className={clsx('grow basis-24 rounded-2xl px-1 py-3', TINT_CLASSES[color])}>
      <Text variant="label" color={color} className="text-center">
        <Text variant="name" color={color}>
          {count}
        </Text>
        {`\n${label}`}
      </Text>
    </Box>
  );
}

interface ImportPreviewListProps {
  preview: ImportPreview;
  planned: ReadonlyMap<string, Route>;
  header: ReactNode;
}

/** The rows that need a look come first. */
export function ImportPreviewList({ preview, planned, header }: ImportPreviewListProps) {
  const { matched, unmatched, duplicates, overCap } = preview;
  const restored = matched.filter(({ zerosRestored }) => zerosRestored).length;
  const lines = useMemo(
    () => [
      ...leftOut(unmatched, 'Unmatched', 'danger'),
      ...leftOut(duplicates, 'Duplicate', 'warning'),
      ...matched.map((row) => matchedLine(row, planned.get(row.visit.id))),
      ...leftOut(overCap, 'Over the cap', 'muted'),
    ],
    [matched, unmatched, duplicates, overCap, planned],
  );
  return (
    <List
      data={lines}
      renderItem={({ item }) => <LineCard {...item} />}
      ListHeaderComponent={
        <Box className="gap-3 pb-3">
          {header}
          <Box className="flex-row flex-wrap gap-2">
            <Count count={matched.length} label="matched" tone="success" />
            <Count count={unmatched.length} label="unmatched" tone="danger" />
            <Count
              count={duplicates.length}
              label={duplicates.length === 1 ? 'duplicate' : 'duplicates'}
              tone="warning"
            />
          </Box>
          {overCap.length > 0 && (
            <Banner
              tone="warning"
              message={`${countOf(overCap.length, 'row is', 'rows are')} over the ${MAX_STOPS}-stop cap and will be left out. Put the rest on another route.`}
            />
          )}
          {restored > 0 && (
            <Banner
              tone="accent"
              message={`Leading zeros were put back on ${countOf(restored, 'student ID')}. Spreadsheets often drop them.`}
            />
          )}
        </Box>
      }
    />
  );
}
