import { countOf, type RosterSummary } from '@porchlight/domain';
import { Banner, Button } from '../../../components/common';
import { RosterFileCard } from '../../../components/roster/RosterFileCard';
import { RosterFindings } from '../../../components/roster/RosterFindings';
import type { RosterFile } from '../../../hooks/roster/useRosterFile';
import { useOfflineReason } from '../../../hooks/useClient';
import { DetailPage, PageScroll } from '../../../layouts';

interface RosterPreviewScreenProps {
  file: RosterFile;
  summary: RosterSummary;
  otherPeople: number;
  /** Why an import stopped part of the way. */
  failure?: string;
  onChangeMapping: () => void;
  onImport: () => unknown;
  onDone: () => void;
}

function Footer({ summary: { counts }, failure, onImport, onDone }: RosterPreviewScreenProps) {
  const offlineReason = useOfflineReason();
  const toSave = counts.new + counts.changed;
  if (toSave === 0) {
    return (
      <>
        <Banner tone="muted" message="There is nothing new to import from this file." />
        <Button label="Done" onPress={onDone} />
      </>
    );
  }
  return (
    <>
      <Banner
        title="The import stopped"
        message={failure && `${failure} What was imported so far is saved.`}
      />
      <Button
        label={failure ? 'Continue import' : `Import ${countOf(toSave, 'student')}`}
        disabledBecause={offlineReason}
        onPress={onImport}
      />
    </>
  );
}

export function RosterPreviewScreen(props: RosterPreviewScreenProps) {
  const { file, summary, otherPeople, onChangeMapping } = props;
  return (
    <DetailPage title="Preview" footer={<Footer {...props} />}>
      <PageScroll>
        <RosterFileCard file={file} action={{ label: 'Columns', onPress: onChangeMapping }} />
        <RosterFindings summary={summary} otherPeople={otherPeople} />
      </PageScroll>
    </DetailPage>
  );
}
