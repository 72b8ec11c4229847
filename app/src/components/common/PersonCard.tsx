import type { ReactNode } from 'react';
import { useHasRoomForPicture } from '../../hooks/useHasRoomForPicture';
import { Box } from '../../platform/plain';
import { Avatar } from './Avatar';
import { Card, CardMark } from './Card';
import { Text } from './Text';

interface PersonCardProps {
  name: string;
  detail: string;
  onPress?: () => void;
  selected?: boolean;
  checked?: boolean;
  /** Pills, under the detail. */
  children?: ReactNode;
}

export function PersonCard({ name, detail, children, ...card }: PersonCardProps) {
  const hasRoom = useHasRoomForPicture();
  return (
    <Card {...card} className="flex-row items-center">
      {hasRoom && <Avatar name={name} />}
      <Box className="flex-1 gap-0.5">
        <Text variant="title">{name}</Text>
        <Text variant="secondary" color="muted">
          {detail}
        </Text>
        {children ? <Box className="mt-1 flex-row flex-wrap gap-2">{children}</Box> : null}
      </Box>
      {card.onPress && <CardMark checked={card.checked} />}
    </Card>
  );
}
