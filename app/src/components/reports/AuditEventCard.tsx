import { describeAuditEvent, formatInstant } from '@porchlight/domain';
import type { AuditEvent, AuditKind } from '@porchlight/domain';
import { useSession } from '../../hooks/useClient';
import { Box, Card, Icon, IconTile, Text, type IconName } from '../common';

const ICONS: Record<AuditKind, IconName> = {
  casework: 'clipboard-outline',
  students: 'school-outline',
  exports: 'download-outline',
  signIns: 'log-in-outline',
  team: 'people-outline',
  routes: 'map-outline',
  district: 'business-outline',
};

export function AuditEventCard({ event, onPress }: { event: AuditEvent; onPress?: () => void }) {
  const { timeZone } = useSession().district;
  const { kind, sentence, detail } = describeAuditEvent(event);
  return (
    <Card onPress={onPress} className="flex-row items-center">
      <IconTile name={ICONS[kind]} tone={kind === 'exports' ? 'warning' : 'accent'} />
      <Box className="flex-1 gap-0.5">
        <Text variant="secondary">{sentence}</Text>
        <Text variant="caption" color="muted">
          {[formatInstant(timeZone, event.at, 'h:mm A'), detail].filter(Boolean).join(' · ')}
        </Text>
      </Box>
      {onPress && <Icon name="chevron-forward" />}
    </Card>
  );
}
