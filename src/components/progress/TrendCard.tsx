import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { SegmentedControl, type SegmentOption } from '@/components/ui/SegmentedControl';
import { sizes, spacing } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import type { ChartRangeName, ChartRow } from '@/domain/trend/weightChart';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { loadWeightChart, type WeightChartData } from '@/services/weight/progressOverview';
import type { LocaleSettings } from '@/types/preferences';
import type { WeightUnit } from '@/types/profile';
import { formatDateInContext } from '@/utils/dateFormat';
import { formatWeight } from '@/utils/units';

import { ChartAxis } from './ChartAxis';
import { TrendReadout, type TrendReadoutProps } from './TrendReadout';
import { CHART_HEIGHT, WeightChart } from './WeightChart';

const RANGE_OPTIONS: SegmentOption<ChartRangeName>[] = [
  { value: 'fourWeeks', label: '4 weeks' },
  { value: 'threeMonths', label: '3 months' },
  { value: 'year', label: 'Year' },
  { value: 'all', label: 'All' },
];

type TrendCardProps = Omit<TrendReadoutProps, 'selectedRow'>;

function summarizeChart({ rows, range }: WeightChartData, units: WeightUnit, locale: LocaleSettings): string {
  const trendRows = rows.flatMap(({ date, trendKg }) => (trendKg === null ? [] : [{ date, trendKg }]));
  const phrases = trendRows
    .filter((_row, index) => index === 0 || index === trendRows.length - 1)
    .map(
      ({ date, trendKg }) => `${formatWeight(trendKg, units)} on ${formatDateInContext(date, range.endDate, locale)}`,
    );
  return `Weight chart. Your trend was ${phrases.join(' and ')}.`;
}

export const TrendCard = memo(function TrendCard(props: TrendCardProps): ReactElement {
  const { units } = props;
  const { locale } = useServices();
  const [rangeName, setRangeName] = useState<ChartRangeName>('fourWeeks');
  const [selectedRow, setSelectedRow] = useState<ChartRow | null>(null);
  const chart = useServiceQuery(['weightChart', rangeName], (services) => loadWeightChart(services, rangeName));
  const hasSinglePoint = chart?.rows.filter((row) => row.trendKg !== null).length === 1;
  const cardWidth = Math.min(useWindowDimensions().width, sizes.maxContentWidth) - 2 * sizes.screenPadding;

  return (
    <Card style={styles.card}>
      <Column>
        <TrendReadout {...props} selectedRow={selectedRow} />
        <Column isCentered style={styles.plot}>
          {chart?.rows.length === 0 && (
            <AppText isCentered>No entries in this range. Weigh in, or choose a longer one.</AppText>
          )}
          {chart && chart.rows.length > 0 && (
            <View accessible role="img" aria-label={summarizeChart(chart, units, locale)}>
              <WeightChart chart={chart} units={units} width={cardWidth - spacing.md} onSelectRow={setSelectedRow} />
            </View>
          )}
        </Column>
        <View style={styles.axis}>{chart && <ChartAxis chart={chart} />}</View>
      </Column>
      {hasSinglePoint && (
        <AppText variant="caption" isCentered>
          Your line starts with another day’s weigh-in.
        </AppText>
      )}
      <SegmentedControl
        isCompact
        label="Chart range"
        options={RANGE_OPTIONS}
        value={rangeName}
        onChange={setRangeName}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: spacing.lg },
  plot: { height: CHART_HEIGHT },
  axis: { minHeight: 42 },
});
