import { formatInstant, type Instant } from '@porchlight/domain';
import type { ReactNode } from 'react';
import { useSession } from '../../hooks/useClient';
import type { Tone } from '../../theme';
import { Box, Card, IconTile, Text, type IconName } from '../common';

/** Holds a row of these lists to a readable width on a tablet. */
export const NOTICE_COLUMN = 'w-full max-w-2xl self-center';

interface NoticeCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subject?: string;
  at: Instant;
  /** Only the time, unless given: the day is the heading above. */
  timePattern?: string;
  children: ReactNode;
}

export function NoticeCard({
  icon,
  tone,
  title,
  subject,
  at,
  timePattern = 'h:mm A',
  children,
}: NoticeCardProps) {
  const { timeZone } = useSession().district;
  return (
    <Card className={NOTICE_COLUMN}>
      <Box className="flex-row gap-3">
        <IconTile name={icon} shape="small" tone={tone} />
        <Box className="flex-1 flex-row flex-wrap content-stretch gap-x-3">
          <Box className="shrink grow basis-32 justify-center">
            <Text variant="title">{subject ?? title}</Text>
            {subject !== undefined && (
              <Text variant="secondary" color="muted">
                {title}
              </Text>
            )}
          </Box>
          <Text variant="caption" color="muted" className="pt-1">
            {formatInstant(timeZone, at, timePattern)}
          </Text>
        </Box>
      </Box>
      {children}
    </Card>
  );
}

export function Quote({ children }: { children: ReactNode }) {
  return <Box className="gap-1 rounded-xl bg-fill p-3">{children}</Box>;
}

export function NoticeButtons({ children }: { children: ReactNode }) {
  return <Box className="flex-row flex-wrap gap-2">{children}</Box>;
}
