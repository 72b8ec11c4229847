import type { AttemptFilters, ReferralFilters } from '@porchlight/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useExports } from '../../hooks/reports/useExports';
import { useSession } from '../../hooks/useClient';
import { useIsMounted } from '../../hooks/useIsMounted';
import { messageOf } from '../../hooks/useSchemaForm';
import { Banner, Box, GroupRow, Text, toast } from '../common';
import { Sheet } from '../modals';
import { ServerActionRow } from './ServerActionRow';

interface ExportSheetProps {
  filters: ReferralFilters;
  /** Without them, the attempts are those on the assignments that `filters` picks. */
  attemptFilters?: AttemptFilters;
  onClose: () => void;
}

export function ExportSheet({ filters, attemptFilters = filters, onClose }: ExportSheetProps) {
  const navigation = useNavigation();
  const { isCoordinator } = useSession();
  const files = useExports();
  const [failure, setFailure] = useState<string>();
  const isMounted = useIsMounted();

  // The sheet stays open meanwhile, since iOS shows its share sheet on top of this one.
  function closeAfter(sharing: Promise<void>) {
    setFailure(undefined);
    return sharing.then(onClose, (error) =>
      isMounted() ? setFailure(messageOf(error)) : toast.failure(error),
    );
  }
  return (
    <Sheet title="Export" onClose={onClose}>
      <Text variant="secondary" color="muted">
        CSV files for Excel or Sheets, under the filters you chose. They hold student records, so
        share them with care.
      </Text>
      <Banner message={failure} />
      <Box>
        <ServerActionRow
          icon="clipboard-outline"
          label="Assignments"
          detail="A row for each. Works as a route import."
          onPress={() => closeAfter(files.assignments(filters))}
        />
        <ServerActionRow
          icon="chatbubbles-outline"
          label="Attempts"
          detail="A row for each visit or call, with its notes."
          onPress={() => closeAfter(files.attempts(attemptFilters))}
        />
        <GroupRow
          icon="car-outline"
          label={isCoordinator ? 'Team mileage' : 'Mileage'}
          detail="By month. It names no student."
          onPress={() => {
            onClose();
            navigation.navigate('Mileage');
          }}
        />
      </Box>
    </Sheet>
  );
}
