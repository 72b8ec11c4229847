import type { StopState } from '@porchlight/domain';
import clsx from 'clsx';
import { memo, type ReactNode } from 'react';
import { Box, Icon, Text, type IconName, type TextColor } from '../common';

const LOOKS: Record<StopState, { surface: string; color: TextColor; badge?: IconName }> = {
  pending: { surface: 'border-on-solid bg-accent-solid', color: 'on-solid' },
  done: { surface: 'border-on-solid bg-success-solid', color: 'on-solid', badge: 'checkmark' },
  skipped: { surface: 'border-outline bg-card', color: 'muted', badge: 'close' },
};

function PinBox({ selected, children }: { selected?: boolean; children: ReactNode }) {
  return (
    <Box
      aria-hidden
      collapsable={false}
      className={clsx(
        'relative h-[44px] w-[44px] items-center justify-center rounded-full border-[3px]',
        selected ? 'border-ink bg-card' : 'border-transparent bg-transparent',
      )}
    >
      {children}
    </Box>
  );
}

interface StopPinProps {
  text: string;
  state: StopState;
  selected: boolean;
}

export const StopPin = memo(function StopPin({ text, state, selected }: StopPinProps) {
  const { surface, color, badge } = LOOKS[state];
  return (
    <PinBox selected={selected}>
      <Box
        className={clsx('h-[30px] items-center justify-center rounded-full border-2', surface)}
        style={{ width: text.length > 3 ? 44 : text.length > 2 ? 36 : 30 }}
      >
        <Text
          variant="badge"
          color={color}
          maxFontSizeMultiplier={1}
          style={{ fontSize: text.length > 3 ? 11 : 13 }}
        >
          {text}
        </Text>
      </Box>
      {badge && (
        <Box className="absolute -right-0.5 -top-0.5 h-[16px] w-[16px] items-center justify-center rounded-full border border-outline bg-card">
          <Icon name={badge} size={12} color="ink" />
        </Box>
      )}
    </PinBox>
  );
});

/** Square, so that it is not taken for a stop. */
export function PlacePin({ icon }: { icon: IconName }) {
  return (
    <PinBox>
      <Box className="h-[28px] w-[28px] items-center justify-center rounded-lg border-2 border-page bg-ink">
        <Icon name={icon} size={14} color="page" />
      </Box>
    </PinBox>
  );
}
