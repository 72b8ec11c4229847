// Only charts.tsx may import this, so that the library stays out of the first download.
import { CurveType, LineChart, PieChart } from 'react-native-gifted-charts';
import { usePalette } from '../../theme';

export interface DonutProps {
  slices: { value: number; color: string }[];
  size: number;
}

export interface TrendProps {
  current: number[];
  earlier: number[];
  width: number;
  height: number;
  axisWidth: number;
}

export function Donut({ slices, size }: DonutProps) {
  const { card } = usePalette();
  return (
    <PieChart
      donut
      data={slices.filter(({ value }) => value > 0)}
      radius={size / 2}
      innerRadius={size / 3}
      innerCircleColor={card}
      strokeColor={card}
      strokeWidth={2}
    />
  );
}

/** The smallest round step that reaches the highest value in two. */
function axisStep(values: number[]): number {
  const half = Math.max(2, ...values) / 2;
  const unit = Math.ceil(10 ** Math.floor(Math.log10(half)) / 2);
  return Math.ceil(half / unit) * unit;
}

export function Trend({ current, earlier, width, height, axisWidth }: TrendProps) {
  const { accent, line, muted, outline } = usePalette();
  const inset = 4;
  const plotWidth = width - axisWidth;
  return (
    <LineChart
      data={earlier.map((value) => ({ value }))}
      color1={outline}
      thickness1={2}
      strokeDashArray1={[4, 4]}
      data2={current.map((value) => ({ value }))}
      color2={accent}
      thickness2={3}
      curved
      // A cubic curve swings below zero after an empty week.
      curveType={CurveType.QUADRATIC}
      hideDataPoints
      hideRules
      disableScroll
      width={plotWidth}
      height={height}
      initialSpacing={inset}
      endSpacing={0}
      spacing={(plotWidth - 2 * inset) / (earlier.length - 1)}
      noOfSections={2}
      maxValue={2 * axisStep([...current, ...earlier])}
      yAxisThickness={0}
      yAxisLabelWidth={axisWidth}
      yAxisTextStyle={{ color: muted, fontFamily: 'Inter_400Regular', fontSize: 12 }}
      xAxisColor={line}
      xAxisLabelsHeight={0}
    />
  );
}
