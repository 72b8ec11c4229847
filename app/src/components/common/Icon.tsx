import clsx from 'clsx';
import { memo } from 'react';
import { Box, Glyph } from '../../platform/plain';
import type { GlyphProps } from '../../platform/plain.types';
import { TINT_CLASSES, type ColorName, type Tone } from '../../theme';

export type IconName = GlyphProps['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Always decoration: the words beside it, or its button's label, carry the meaning. */
export const Icon = memo(function Icon({ name, size = 20, color = 'muted' }: IconProps) {
  return <Glyph name={name} size={size} color={color} />;
});

const TILE_SHAPES = {
  tile: { className: 'h-[42px] w-[42px] rounded-xl', iconSize: 20 },
  small: { className: 'h-[40px] w-[40px] rounded-full', iconSize: 20 },
  large: { className: 'h-[80px] w-[80px] rounded-full', iconSize: 36 },
  hero: { className: 'h-[128px] w-[128px] rounded-full', iconSize: 72 },
};

interface IconTileProps {
  name: IconName;
  shape?: keyof typeof TILE_SHAPES;
  tone?: Tone;
}

export function IconTile({ name, shape = 'tile', tone = 'accent' }: IconTileProps) {
  const { className, iconSize } = TILE_SHAPES[shape];
  return (
    <Box className={clsx('items-center justify-center', className, TINT_CLASSES[tone])}>
      <Icon name={name} size={iconSize} color={tone} />
    </Box>
  );
}
