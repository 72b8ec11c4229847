import { Box } from '../../platform/plain';
import type { Tone } from '../../theme';
import { Card } from './Card';
import { IconTile, type IconName } from './Icon';
import { Text } from './Text';

interface StatCardProps {
  icon: IconName;
  caption: string;
  figure: string;
  detail?: string;
  tone?: Tone;
  onPress?: () => void;
  className?: string;
}

export function StatCard({ icon, caption, figure, detail, tone, ...card }: StatCardProps) {
  return (
    <Card {...card}>
      <Box className="flex-row items-center gap-3">
        <IconTile name={icon} shape="small" tone={tone} />
        <Text variant="secondary" color="muted" className="flex-1">
          {caption}
        </Text>
      </Box>
      <Box>
        <Text variant="hero">{figure}</Text>
        {detail ? (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        ) : null}
      </Box>
    </Card>
  );
}
