// react-native-web readies every element for gestures and measuring, and gives each a paint layer,
// which costs several times as much as the element itself. These skip that; browserStyles.css has
// their defaults.
import Ionicons from '@expo/vector-icons/Ionicons';
import clsx from 'clsx';
import type { CSSProperties, HTMLAttributes } from 'react';
import type { TextProps } from 'react-native';
import { isStrayTap } from './doubleTap';
import { ignoreHeldEnter } from './heldEnter';
import type { BoxProps, GlyphProps, PlainButtonProps, TapBoxProps } from './plain.types';

export function Box({ className, accessible, collapsable, ...props }: BoxProps) {
  return <div className={clsx('plain-box', className)} {...props} />;
}

export function TapBox({ className, onPress, ...props }: TapBoxProps) {
  return (
    <div
      tabIndex={-1}
      onClick={(press) => isStrayTap(press) || onPress(press)}
      className={clsx('plain-box cursor-pointer', className)}
      {...props}
    />
  );
}

export function PlainButton({ className, disabled, onPress, ...props }: PlainButtonProps) {
  return (
    <button
      type="button"
      // Without it Safari gives a clicked button no focus, and a sheet has nowhere to hand it back.
      tabIndex={disabled ? -1 : 0}
      // With `disabled` it would drop the focus.
      aria-disabled={disabled || undefined}
      onKeyDownCapture={ignoreHeldEnter}
      onClick={(event) => {
        // As on a phone, only the innermost control is pressed.
        event.stopPropagation();
        if (!disabled) onPress(event);
      }}
      className={clsx('plain-box', className)}
      {...props}
    />
  );
}

export function PlainText({
  className,
  style,
  numberOfLines,
  selectable,
  maxFontSizeMultiplier,
  ...props
}: TextProps & HTMLAttributes<HTMLElement> & { style?: CSSProperties }) {
  const limits = (numberOfLines || maxFontSizeMultiplier) && {
    WebkitLineClamp: numberOfLines,
    '--most-scale': maxFontSizeMultiplier,
  };
  return (
    <div
      className={clsx(
        'plain-text',
        numberOfLines && 'line-clamp-1 max-w-full',
        maxFontSizeMultiplier && 'plain-capped',
        className,
      )}
      style={limits ? { ...style, ...limits } : style}
      {...props}
    />
  );
}

export function Glyph({ name, size, color }: GlyphProps) {
  return (
    <div aria-hidden className="plain-glyph" style={{ fontSize: size, color: `var(--${color})` }}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </div>
  );
}
