import type { ReactNode } from 'react';
import { ScrollView, type DimensionValue } from 'react-native';

interface PinnedFooterProps {
  /** Past this it scrolls, or with large text an error would leave no room for the form. */
  maxHeight: DimensionValue | undefined;
  className?: string;
  contentContainerClassName: string;
  children: ReactNode;
}

export function PinnedFooter({ maxHeight, ...props }: PinnedFooterProps) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      scrollsToTop={false}
      style={{ maxHeight, flexGrow: 0, flexShrink: 0 }}
      {...props}
    />
  );
}
