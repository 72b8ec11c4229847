import type { ReactNode } from 'react';
import { Box, Icon, Text, Touchable } from '../common';

interface FilterBarProps {
  labels: string[];
  onPress: () => void;
  /** At the far end. */
  children?: ReactNode;
}

/** Says what a page is showing, and opens its filters. */
export function FilterBar({ labels, onPress, children }: FilterBarProps) {
  const summary = labels.join(' · ');
  return (
    <Box className="flex-row items-center gap-2">
      <Touchable
        aria-label={`Filters: ${summary}`}
        onPress={onPress}
        className="min-h-12 flex-1 flex-row items-center gap-3 rounded-xl border border-outline px-4 py-2"
      >
        <Icon name="options-outline" color="accent" />
        <Text variant="label" className="flex-1">
          {summary}
        </Text>
        <Icon name="chevron-down" />
      </Touchable>
      {children}
    </Box>
  );
}
