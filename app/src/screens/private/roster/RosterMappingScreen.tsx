import { MAX_ROSTER_SCHOOLS } from '@porchlight/domain';
import { useState } from 'react';
import { Banner, Button } from '../../../components/common';
import { LeaveGuard } from '../../../components/modals';
import { MappingFields } from '../../../components/roster/MappingFields';
import { RosterFileCard } from '../../../components/roster/RosterFileCard';
import { SchoolNameFields } from '../../../components/roster/SchoolNameFields';
import type { RosterFile, RosterFileChooser } from '../../../hooks/roster/useRosterFile';
import { useOfflineReason } from '../../../hooks/useClient';
import { DetailPage, PageScroll } from '../../../layouts';

interface RosterMappingScreenProps {
  file: RosterFile;
  chooser: RosterFileChooser;
  failure?: string;
  onPreview: () => unknown;
}

export function RosterMappingScreen({
  file,
  chooser,
  failure,
  onPreview,
}: RosterMappingScreenProps) {
  const [opened] = useState(file);
  return (
    <DetailPage
      title="Check the columns"
      footer={
        <>
          <Banner message={file.fault ?? failure} />
          <Button
            label="Preview"
            disabled={Boolean(file.fault)}
            disabledBecause={useOfflineReason()}
            onPress={onPreview}
          />
        </>
      }
    >
      <PageScroll>
        <RosterFileCard file={file} action={{ label: 'Change file', onPress: chooser.choose }} />
        {file.schools.length <= MAX_ROSTER_SCHOOLS && (
          <SchoolNameFields file={file} onName={chooser.nameSchool} />
        )}
        <MappingFields file={file} onMap={chooser.mapColumn} />
      </PageScroll>
      <LeaveGuard form={{ dirty: file !== opened }} />
    </DetailPage>
  );
}
