import { formatDate, type PlainDate } from '@porchlight/domain';
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Box } from '../../platform/plain';
import { Icon } from './Icon';
import { Text } from './Text';
import { Tick } from './Toggles';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** A card that can be pressed must hold no other control. */
  onPress?: () => void;
  selected?: boolean;
  /** Makes it a checkbox, for choosing several. */
  checked?: boolean;
  /** Leaves out the padding, for rows that reach the edges. */
  flush?: boolean;
  className?: string;
}

function CardFrame({ children, onPress, selected, checked, className }: Omit<CardProps, 'flush'>) {
  const classes = clsx(
    'rounded-2xl border bg-card',
    selected || checked ? 'border-accent' : 'border-line',
    className,
  );
  return onPress ? (
    <Touchable
      onPress={onPress}
      className={classes}
      {...(checked !== undefined && { role: 'checkbox', 'aria-checked': checked })}
    >
      {children}
    </Touchable>
  ) : (
    <Box className={classes}>{children}</Box>
  );
}

export function Card({ flush, className, ...props }: CardProps) {
  return (
    <CardFrame {...props} className={clsx(flush ? 'overflow-hidden' : 'gap-3 p-4', className)} />
  );
}

/** At the far end of a card, shows what a press will do. */
export function CardMark({ checked }: Pick<CardProps, 'checked'>) {
  return checked === undefined ? <Icon name="chevron-forward" /> : <Tick checked={checked} />;
}

interface DatedCardProps extends Pick<CardProps, 'children' | 'onPress' | 'selected' | 'checked'> {
  date: PlainDate;
  /** Under the date; its year unless given. */
  caption?: string;
  late?: boolean;
}

export function DatedCard({ date, caption, late, children, ...card }: DatedCardProps) {
  return (
    <CardFrame {...card} className="flex-row flex-wrap items-center gap-y-2 py-3 pl-3.5 pr-3">
      <Box className="min-w-[62px] gap-1 pr-1">
        <Text variant="label">{formatDate(date, 'MMM D')}</Text>
        <Text variant={late ? 'badge' : 'caption'} color={late ? 'danger' : 'muted'}>
          {caption ?? date.slice(0, 4)}
        </Text>
      </Box>
      {/* With large text this goes under the date. */}
      <Box className="shrink grow basis-44 flex-row items-center">
        <Box className="w-[3px] self-stretch rounded-full bg-accent" />
        <Box className="flex-1 gap-0.5 pl-3 pr-1">{children}</Box>
        {card.onPress && <CardMark checked={card.checked} />}
      </Box>
    </CardFrame>
  );
}
