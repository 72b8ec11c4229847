import clsx from 'clsx';
import { Children, type ReactNode } from 'react';
import { useHasRoomForPicture } from '../../hooks/useHasRoomForPicture';
import { Box } from '../../platform/plain';
import type { Tone } from '../../theme';
import { Card } from './Card';
import { Icon, IconTile, type IconName } from './Icon';
import { Text } from './Text';
import { RowText } from './Toggles';
import { Touchable } from './Touchable';

interface SectionProps {
  title: string;
  aside?: ReactNode;
  children: ReactNode;
}

export function Section({ title, aside, children }: SectionProps) {
  return (
    <Box className="gap-3">
      <Box className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="section" heading={2} className="min-w-0 shrink">
          {title}
        </Text>
        {aside}
      </Box>
      {children}
    </Box>
  );
}

/** An overline above one card of rows. */
export function Group({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <Box className="gap-2">
      {title ? (
        <Text variant="overline" color="muted" heading={2} className="ml-1">
          {title}
        </Text>
      ) : null}
      <Card flush>
        {Children.toArray(children).map((row, index) => (
          <Box key={index} className={index > 0 ? 'border-t border-line px-4' : 'px-4'}>
            {row}
          </Box>
        ))}
      </Card>
    </Box>
  );
}

interface GroupRowProps {
  icon: IconName;
  label: string;
  detail?: string;
  tone?: Tone;
  onPress?: () => unknown;
  /** At the far end. A control belongs here only when the row itself cannot be pressed. */
  trailing?: ReactNode;
}

export function GroupRow({ icon, tone, onPress, trailing, ...text }: GroupRowProps) {
  const hasRoom = useHasRoomForPicture();
  const Row = onPress ? Touchable : Box;
  return (
    <Row
      {...(onPress && { onPress })}
      className={clsx('flex-row items-center justify-end gap-3 py-3', !onPress && 'flex-wrap')}
    >
      {hasRoom && <IconTile name={icon} tone={tone} />}
      <RowText {...text} />
      {trailing}
      {onPress && <Icon name="chevron-forward" />}
    </Row>
  );
}
