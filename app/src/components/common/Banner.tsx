import clsx from 'clsx';
import type { ReactNode } from 'react';
import { useSpokenOnIos } from '../../hooks/useSpokenOnIos';
import { Box } from '../../platform/plain';
import { TINT_CLASSES, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { FittedMessage } from './PinnedFooter';
import { Text } from './Text';

const ICONS: Record<Tone, IconName> = {
  accent: 'information-circle',
  muted: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface BannerProps {
  /** Without one there is no banner, so a form's `failure` can be passed as it is. */
  message: string | null | undefined;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ReactNode;
}

export function Banner({
  message,
  title,
  tone = 'danger',
  icon = ICONS[tone],
  action,
}: BannerProps) {
  useSpokenOnIos(tone === 'danger' ? message : null);
  if (!message) return null;
  return (
    <FittedMessage>
      <Box
        className={clsx(
          'flex-row flex-wrap items-center gap-x-2 rounded-lg px-3',
          TINT_CLASSES[tone],
        )}
      >
        <Icon name={icon} color={tone} />
        <Box
          role={tone === 'danger' ? 'alert' : 'status'}
          aria-live="polite"
          className="flex-1 basis-32 py-2.5"
        >
          {title ? (
            <Text variant="label" color={tone}>
              {title}
            </Text>
          ) : null}
          <Text variant="secondary">{message}</Text>
        </Box>
        {action}
      </Box>
    </FittedMessage>
  );
}
