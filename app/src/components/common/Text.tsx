import clsx from 'clsx';
import type { TextProps as NativeTextProps } from 'react-native';
import { PAGE_TITLE } from '../../platform/pageFocus';
import { PlainText } from '../../platform/plain';

const VARIANTS = {
  hero: 'font-bold text-4xl',
  page: 'font-bold text-3xl',
  lead: 'font-normal text-2xl',
  name: 'font-bold text-2xl',
  dialog: 'font-bold text-xl',
  section: 'font-bold text-lg',
  title: 'font-bold text-base',
  body: 'font-normal text-base',
  label: 'font-semibold text-sm',
  secondary: 'font-normal text-sm',
  badge: 'font-bold text-xs',
  caption: 'font-normal text-xs',
  overline: 'font-bold text-xs uppercase tracking-widest',
};

const COLORS = {
  ink: 'text-ink',
  muted: 'text-muted',
  accent: 'text-accent',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
  'on-solid': 'text-on-solid',
};

export type TextColor = keyof typeof COLORS;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: TextColor;
  /** Makes it a heading: 1 for a page's title, 2 for a section's or a sheet's. */
  heading?: 1 | 2 | 3;
}

export function Text({ variant = 'body', color = 'ink', heading, className, ...props }: TextProps) {
  return (
    <PlainText
      className={clsx(VARIANTS[variant], COLORS[color], className)}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...(heading === 1 && PAGE_TITLE)}
      {...props}
    />
  );
}
