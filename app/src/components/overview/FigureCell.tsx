import { Text, Touchable } from '../common';

interface FigureCellProps {
  figure: string;
  /** Its row and column, for screen readers. */
  meaning: string;
  onPress: () => void;
}

export function FigureCell({ figure, meaning, onPress }: FigureCellProps) {
  return (
    <Touchable
      aria-label={`${meaning}: ${figure}`}
      onPress={onPress}
      className="min-h-11 flex-1 items-center justify-center"
    >
      <Text variant="label" color="accent">
        {figure}
      </Text>
    </Touchable>
  );
}

export function ColumnHeading({ label }: { label: string }) {
  return (
    <Text variant="caption" color="muted" className="flex-1 text-center">
      {label}
    </Text>
  );
}
