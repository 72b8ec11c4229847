import { formatDate, type PlainDate } from '@porchlight/domain';
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** A card that can be pressed must hold no other control. */
  onPress?: () => void;
  selected?: boolean;
  /** Leaves out the padding, for rows that reach the edges. */
  flush?: boolean;
  className?: string;
}

export function Card({ children, onPress, selected, flush, className }: CardProps) {
  const classes = clsx(
    'rounded-2xl border bg-card',
    selected ? 'border-accent' : 'border-line',
    flush ? 'overflow-hidden' : 'gap-3 p-4',
    className,
  );
  return onPress ? (
    <Touchable onPress={onPress} className={classes}>
      {children}
    </Touchable>
  ) : (
    <View className={classes}>{children}</View>
  );
}

interface DatedCardProps extends Pick<CardProps, 'children' | 'onPress' | 'selected'> {
  date: PlainDate;
  /** Under the date; its year unless given. */
  caption?: string;
  late?: boolean;
}

export function DatedCard({ date, caption, late, children, ...card }: DatedCardProps) {
  return (
    <Card {...card} flush className="flex-row items-center py-4">
      <View className="min-w-[85px] gap-1 pl-4 pr-2">
        <Text variant="label">{formatDate(date, 'MMM D')}</Text>
        <Text variant={late ? 'badge' : 'caption'} color={late ? 'danger' : 'muted'}>
          {caption ?? date.slice(0, 4)}
        </Text>
      </View>
      <View className="w-[3px] self-stretch rounded-full bg-accent" />
      <View className="flex-1 gap-1 px-4">{children}</View>
      {card.onPress && (
        <View className="pr-3">
          <Icon name="chevron-forward" />
        </View>
      )}
    </Card>
  );
}
