// A chart only repeats numbers that are beside it as text. So it is hidden from screen readers,
// and the page does without it if its download fails.
import { lazy, Suspense, useState, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';
import { Box } from '../common';
import type * as Charts from './giftedCharts';

const DONUT_SIZE = 150;
const TREND_HEIGHT = 150;
export const TREND_AXIS_WIDTH = 40;

function onDemand<Props extends object>(pick: (charts: typeof Charts) => ComponentType<Props>) {
  const Nothing: ComponentType<Props> = () => null;
  return lazy(async () => ({ default: await import('./giftedCharts').then(pick, () => Nothing) }));
}

const Donut = onDemand((charts) => charts.Donut);
const Trend = onDemand((charts) => charts.Trend);

type DonutChartProps = Pick<Charts.DonutProps, 'slices'> & { children: ReactNode };

/** Its children go in the hole. */
export function DonutChart({ slices, children }: DonutChartProps) {
  return (
    <Box
      className="relative items-center justify-center"
      style={{ width: DONUT_SIZE, height: DONUT_SIZE }}
    >
      <View aria-hidden pointerEvents="none" className="absolute">
        <Suspense>
          <Donut slices={slices} size={DONUT_SIZE} />
        </Suspense>
      </View>
      <Box className="relative items-center">{children}</Box>
    </Box>
  );
}

export function TrendChart(lines: Pick<Charts.TrendProps, 'current' | 'earlier'>) {
  const [width, setWidth] = useState(0);
  const size = { width, height: TREND_HEIGHT, axisWidth: TREND_AXIS_WIDTH };
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="overflow-hidden"
      style={{ height: TREND_HEIGHT + 22 }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Suspense>{width > 0 && <Trend {...lines} {...size} />}</Suspense>
    </View>
  );
}
