import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from './Avatar';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

interface PersonCardProps {
  name: string;
  detail: string;
  onPress?: () => void;
  selected?: boolean;
  /** In place of the avatar, such as a tick while selecting. */
  leading?: ReactNode;
  /** Pills, under the detail. */
  children?: ReactNode;
}

export function PersonCard({ name, detail, leading, children, ...card }: PersonCardProps) {
  return (
    <Card {...card} className="flex-row items-center">
      {leading ?? <Avatar name={name} />}
      <View className="flex-1 gap-0.5">
        <Text variant="title">{name}</Text>
        <Text variant="secondary" color="muted">
          {detail}
        </Text>
        {children ? <View className="mt-1 flex-row flex-wrap gap-2">{children}</View> : null}
      </View>
      {card.onPress && !leading && <Icon name="chevron-forward" />}
    </Card>
  );
}
