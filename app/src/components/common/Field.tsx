import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSpokenOnIos } from '../../hooks/useSpokenOnIos';
import { Box } from '../../platform/plain';
import { useRevealedOnError } from './FormScroll';
import { Icon } from './Icon';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  /** Beside the label, such as a link or a count. */
  aside?: ReactNode;
  className?: string;
}

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  aside,
  className,
  children,
}: FieldProps & { children: ReactNode }) {
  useSpokenOnIos(error && `${label}: ${error}`);
  return (
    <View ref={useRevealedOnError(error)} className={clsx('gap-2', className)}>
      <Box className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="label" className="min-w-0 shrink">
          {label}
        </Text>
        {aside}
      </Box>
      {children}
      {error ? (
        <Box role="alert" aria-live="polite" className="flex-row items-center gap-1">
          <Icon name="alert-circle" size={16} color="danger" />
          <Text variant="caption" color="danger" className="flex-1">
            {error}
          </Text>
        </Box>
      ) : (
        hint !== undefined && (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

export function InputBox({ invalid, children }: { invalid?: boolean; children: ReactNode }) {
  return (
    <Box
      className={clsx(
        'min-h-12 flex-row items-center rounded-xl border',
        'web:-outline-offset-1 web:outline-accent web:focus-within:outline web:focus-within:outline-2',
        invalid ? 'border-danger' : 'border-outline',
      )}
    >
      {children}
    </Box>
  );
}
