import { memo, type ReactElement } from 'react';
import { LineChart, type LineChartDotRenderProps, type LineChartSeries } from 'react-native-chart-kit/v2';
import { Circle, Rect } from 'react-native-svg';

import { applyOpacity, colors, fonts } from '@/constants/theme';
import { computeAxisBounds, type ChartRow } from '@/domain/trend/weightChart';
import type { WeightChartData } from '@/services/weight/progressOverview';
import type { WeightUnit } from '@/types/profile';
import { countDaysBetween } from '@/utils/localDate';
import { convertFromKg } from '@/utils/units';

export const CHART_HEIGHT = 170;
const AXIS_AND_PADDING_WIDTH = 60;
const PERIOD_BAND_TOP = 12;

type PlottedRow = {
  row: ChartRow;
  dayIndex: number;
  weight: number | null;
  trend: number | null;
  isLatestTrend: boolean;
  /** The bottom of the axis on the last day of a period. The band is drawn from that point. */
  periodAnchor: number | null;
  periodDayCount: number;
};

const SERIES: LineChartSeries<PlottedRow>[] = [
  { yKey: 'periodAnchor', key: 'period', color: colors.transparent, strokeOpacity: 0 },
  { yKey: 'weight', key: 'weight', color: colors.textSecondary, strokeOpacity: 0 },
  {
    yKey: 'trend',
    key: 'trend',
    color: colors.primary,
    curve: 'monotone',
    area: true,
    areaFill: { fromOpacity: 0.25, toOpacity: 0 },
  },
];

const CHART_THEME = {
  background: colors.transparent,
  plotBackground: colors.transparent,
  grid: colors.track,
  axis: colors.outline,
  text: colors.textSecondary,
  mutedText: colors.textSecondary,
  typography: { fontFamily: fonts.medium, axisLabelSize: 11 },
};

interface WeightChartProps {
  chart: WeightChartData;
  units: WeightUnit;
  width: number;
  onSelectRow: (row: ChartRow | null) => void;
}

function plotRows({ rows, periods }: WeightChartData, units: WeightUnit, axisBottom: number): PlottedRow[] {
  const latestTrendRow = rows.findLast((row) => row.trendKg !== null);
  return rows.map((row) => {
    const period = periods.find(({ endDate }) => endDate === row.date);
    return {
      row,
      dayIndex: row.dayIndex,
      weight: row.weightKg === null ? null : convertFromKg(row.weightKg, units),
      trend: row.trendKg === null ? null : convertFromKg(row.trendKg, units),
      isLatestTrend: row === latestTrendRow,
      periodAnchor: period ? axisBottom : null,
      periodDayCount: period ? Math.min(row.dayIndex, countDaysBetween(period.startDate, period.endDate)) + 1 : 0,
    };
  });
}

function renderMarker(
  { seriesKey, point, x, y }: LineChartDotRenderProps<PlottedRow>,
  dayWidth: number,
): ReactElement | null {
  if (!point.raw) return null;
  if (seriesKey === 'period') {
    const width = point.raw.periodDayCount * dayWidth;
    return (
      <Rect
        x={x + dayWidth / 2 - width}
        y={PERIOD_BAND_TOP}
        width={width}
        height={y - PERIOD_BAND_TOP}
        rx={4}
        fill={applyOpacity(colors.cycle, 0.16)}
      />
    );
  }
  if (seriesKey === 'weight')
    return <Circle cx={x} cy={y} r={dayWidth > 6 ? 2.6 : 1.7} fill={colors.textSecondary} opacity={0.75} />;
  return point.raw.isLatestTrend ? (
    <Circle cx={x} cy={y} r={5} fill={colors.text} stroke={colors.primary} strokeWidth={3} />
  ) : null;
}

export const WeightChart = memo(function WeightChart({
  chart,
  units,
  width,
  onSelectRow,
}: WeightChartProps): ReactElement {
  const valuesKg = chart.rows.flatMap((row) => [row.weightKg, row.trendKg]).filter((valueKg) => valueKg !== null);
  const axisBounds = computeAxisBounds(valuesKg.map((valueKg) => convertFromKg(valueKg, units)));
  const dayWidth = (width - AXIS_AND_PADDING_WIDTH) / countDaysBetween(chart.range.startDate, chart.range.endDate);

  return (
    <LineChart
      data={plotRows(chart, units, axisBounds[0])}
      xKey="dayIndex"
      series={SERIES}
      width={width}
      height={CHART_HEIGHT}
      theme={CHART_THEME}
      yDomain={axisBounds}
      formatYLabel={(value) => String(Number(value.toFixed(1)))}
      labelStrategy="hide"
      legend={false}
      tooltip={false}
      crosshair
      showHorizontalGridLines
      activeDot={{ radius: 4, fill: 'series', strokeWidth: 0 }}
      renderDot={(dotProps) => renderMarker(dotProps, dayWidth)}
      interaction={{
        mode: 'scrub',
        selectionPersistence: 'whileActive',
        onSelect: (event) => onSelectRow(event.raw?.row ?? null),
        onGestureEnd: () => onSelectRow(null),
      }}
    />
  );
});
