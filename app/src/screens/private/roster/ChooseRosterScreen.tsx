import { Banner, Button, EmptyState, Group, GroupRow } from '../../../components/common';
import type { RosterFileChooser } from '../../../hooks/roster/useRosterFile';
import { useOfflineReason } from '../../../hooks/useClient';
import { DetailPage, PageScroll } from '../../../layouts';

export function ChooseRosterScreen({ reading, failure, choose }: RosterFileChooser) {
  return (
    <DetailPage
      title="Import roster"
      footer={
        <>
          <Banner message={failure} />
          <Button
            label={reading ? 'Reading the file…' : 'Choose file'}
            icon="document-attach-outline"
            busy={Boolean(reading)}
            disabled={Boolean(reading)}
            disabledBecause={useOfflineReason()}
            onPress={choose}
          />
        </>
      }
    >
      <PageScroll>
        <EmptyState
          icon="cloud-upload-outline"
          title="Bring in your students"
          hint="Choose a CSV, TSV or Excel file of up to 100,000 students and 50 MB."
        />
        <Group>
          <GroupRow
            icon="school-outline"
            label="Use your export as it is"
            detail="From PowerSchool, Infinite Campus, Skyward, Aeries, Clever or OneRoster, or any sheet with student number, name and grade."
          />
          <GroupRow
            icon="eye-outline"
            label="See it before it is saved"
            detail="Students are matched by number, so you can import again at any time."
          />
          <GroupRow
            icon="shield-checkmark-outline"
            label="Nothing is erased"
            detail="A missing row, column or cell leaves what you have alone."
          />
        </Group>
      </PageScroll>
    </DetailPage>
  );
}
