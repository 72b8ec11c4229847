import { countOf, formatCount, type RosterSummary } from '@porchlight/domain';
import { Banner, Box, Button } from '../../../components/common';
import { RosterFindings } from '../../../components/roster/RosterFindings';
import { DetailPage, PageScroll } from '../../../layouts';

interface RosterImportedScreenProps {
  summary: RosterSummary;
  onAssign: () => void;
  onDone: () => void;
}

export function RosterImportedScreen({ summary, onAssign, onDone }: RosterImportedScreenProps) {
  const { counts } = summary;
  return (
    <DetailPage
      title="Import roster"
      footer={
        <Box className="flex-row flex-wrap gap-3">
          <Button look="tinted" label="Assign referrals" className="grow" onPress={onAssign} />
          <Button label="Done" className="grow" onPress={onDone} />
        </Box>
      }
    >
      <PageScroll>
        <Banner
          tone="success"
          title="Roster imported"
          message={`${countOf(counts.new, 'student')} added and ${formatCount(counts.changed)} updated.`}
        />
        <RosterFindings summary={summary} />
      </PageScroll>
    </DetailPage>
  );
}
