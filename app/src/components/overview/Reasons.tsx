import {
  ABSENCE_REASON_LABELS,
  formatCount,
  formatShare,
  type AbsenceReason,
} from '@porchlight/domain';
import clsx from 'clsx';
import { usePalette, type ColorName } from '../../theme';
import { Box, InlineEmpty, optionsOf, Text, Touchable } from '../common';
import { DonutChart } from './charts';
import { Dot, Panel } from './Panel';
import type { OverviewPartProps } from './types';

const COLORS: Record<AbsenceReason, ColorName> = {
  illness: 'chart-1',
  transportation: 'chart-2',
  housing: 'chart-3',
  family_care: 'chart-4',
  disengagement: 'chart-5',
  other: 'chart-6',
};

export function Reasons({ overview: { reasons, contacts }, onOpen }: OverviewPartProps) {
  const palette = usePalette();
  const slices = optionsOf(ABSENCE_REASON_LABELS)
    .map(({ value: reason, label }) => ({
      reason,
      label,
      value: reasons[reason],
      color: palette[COLORS[reason]],
    }))
    .sort((a, b) => b.value - a.value);
  return (
    <Panel title="Absence reasons" caption="What families told us at each contact">
      {contacts === 0 ? (
        <InlineEmpty message="Reasons appear here after the first contact." />
      ) : (
        <Box className="grow flex-row flex-wrap content-center items-center justify-center gap-x-6 gap-y-3">
          <DonutChart slices={slices}>
            <Text variant="dialog" maxFontSizeMultiplier={1.2}>
              {formatCount(contacts)}
            </Text>
            <Text variant="caption" color="muted" maxFontSizeMultiplier={1.2}>
              {contacts === 1 ? 'contact' : 'contacts'}
            </Text>
          </DonutChart>
          <Box className="shrink grow basis-72">
            {slices.map(({ reason, label, value, color }, place) => (
              <Touchable
                key={reason}
                onPress={() =>
                  onOpen({ unit: 'attempt', contactMade: true, absenceReason: reason })
                }
                className={clsx(
                  'min-h-11 flex-row flex-wrap content-center items-center justify-end gap-x-3 py-1',
                  place > 0 && 'border-t border-line',
                )}
              >
                <Dot color={color} />
                <Text variant="secondary" className="shrink grow basis-32">
                  {label}
                </Text>
                <Box className="flex-row items-center gap-3">
                  <Text variant="label" color="accent">
                    {formatCount(value)}
                  </Text>
                  <Text variant="secondary" color="muted" className="min-w-11 text-right">
                    {formatShare(value, contacts)}
                  </Text>
                </Box>
              </Touchable>
            ))}
          </Box>
        </Box>
      )}
    </Panel>
  );
}
