import type { ReactNode } from 'react';

export interface BoxProps {
  role?: 'table' | 'row' | 'columnheader' | 'cell' | 'group';
  'aria-label'?: string;
  className?: string;
  style?: { flexBasis: number; flexGrow: number; flexShrink: number };
  children?: ReactNode;
}

export interface TapBoxProps extends BoxProps {
  onPress: () => void;
}
