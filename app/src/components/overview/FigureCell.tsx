import clsx from 'clsx';
import { Text, Touchable } from '../common';

interface FigureCellProps {
  figure: string;
  /** Its row and column, for screen readers. */
  meaning: string;
  className?: string;
  onPress: () => void;
}

export function FigureCell({ figure, meaning, className = 'flex-1', onPress }: FigureCellProps) {
  return (
    <Touchable
      aria-label={`${meaning}: ${figure}`}
      onPress={onPress}
      className={clsx('min-h-11 items-center justify-center', className)}
    >
      <Text variant="label" color="accent">
        {figure}
      </Text>
    </Touchable>
  );
}

export function ColumnHeading({ label }: { label: string }) {
  return (
    // Four must fit across the smallest phone.
    <Text
      variant="caption"
      color="muted"
      maxFontSizeMultiplier={1.5}
      className="flex-1 text-center"
    >
      {label}
    </Text>
  );
}
