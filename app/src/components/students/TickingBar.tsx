import { formatCount } from '@porchlight/domain';
import type { StudentTicking } from '../../hooks/students/useStudentTicking';
import { useOfflineReason } from '../../hooks/useClient';
import { Box, Button, IconButton, Text } from '../common';

export function TickingBar({
  ticking,
  onAssign,
}: {
  ticking: StudentTicking;
  onAssign: () => void;
}) {
  const offlineReason = useOfflineReason();
  const { size } = ticking.ids;
  return (
    <Box
      role="toolbar"
      aria-label="Selection"
      className="flex-row flex-wrap items-center gap-2 border-t border-line bg-card py-2 pl-2 pr-4"
    >
      <IconButton bare icon="close" label="Stop selecting" onPress={ticking.end} />
      <Text variant="label" role="status" aria-live="polite" className="shrink grow">
        {offlineReason ?? `${formatCount(size)} selected`}
      </Text>
      {!offlineReason && (
        <Button small look="link" label="Select all" onPress={ticking.tickMatching} />
      )}
      <Button
        small
        label="Assign"
        disabled={size === 0 || Boolean(offlineReason)}
        onPress={onAssign}
      />
    </Box>
  );
}
