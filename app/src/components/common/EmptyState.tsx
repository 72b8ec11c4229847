import { Refusal } from '@porchlight/domain';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { OFFLINE } from '../../api/types';
import { messageOf } from '../../hooks/useSchemaForm';
import { Box } from '../../platform/plain';
import { usePalette, type Tone } from '../../theme';
import { Button } from './Button';
import { IconTile, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  tone?: Tone;
  action?: ReactNode;
}

export function EmptyState({ icon, title, hint, tone, action }: EmptyStateProps) {
  return (
    <Box className="grow items-center justify-center gap-2 px-6 py-10">
      <IconTile name={icon} shape="large" tone={tone} />
      <Text variant="dialog" heading={2} className="mt-2 text-center">
        {title}
      </Text>
      {hint ? (
        <Text variant="secondary" color="muted" className="max-w-sm text-center">
          {hint}
        </Text>
      ) : null}
      {action ? <Box className="mt-3 gap-2">{action}</Box> : null}
    </Box>
  );
}

export function InlineEmpty({ message }: { message: string }) {
  return (
    <Box className="rounded-2xl border border-dashed border-outline p-5">
      <Text variant="secondary" color="muted" className="text-center">
        {message}
      </Text>
    </Box>
  );
}

interface NotLoadedProps {
  error?: unknown;
  onRetry?: () => unknown;
}

/** Stands where data is to come: loading without an error, else offline, missing or failed. */
export function NotLoaded({ error, onRetry }: NotLoadedProps) {
  const { accent } = usePalette();
  if (!error) {
    return (
      <Box className="grow items-center justify-center py-16">
        <ActivityIndicator aria-label="Loading" size="large" color={accent} />
      </Box>
    );
  }
  const code = error instanceof Refusal ? error.code : null;
  if (code === 'not_found') {
    return (
      <EmptyState
        icon="help-circle-outline"
        title="Not found"
        hint="It may have been deleted or given to someone else. Go back to the list."
      />
    );
  }
  const retry = onRetry && <Button small look="tinted" label="Try again" onPress={onRetry} />;
  return code === OFFLINE ? (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title="No connection"
      hint="This page needs the server. Try again when you have signal."
      action={retry}
    />
  ) : (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title="This did not load"
      hint={messageOf(error)}
      action={retry}
    />
  );
}
