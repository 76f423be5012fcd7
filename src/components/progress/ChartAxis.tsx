import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { applyOpacity, colors, radii, spacing } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import type { WeightChartData } from '@/services/weight/progressOverview';
import { formatDate } from '@/utils/dateFormat';
import { countDaysBetween, shiftDate } from '@/utils/localDate';

const MAX_DAYS_WITHOUT_YEAR = 180;

interface ChartAxisProps {
  chart: WeightChartData;
}

/** The date labels and the legend below the chart. */
export const ChartAxis = memo(function ChartAxis({ chart }: ChartAxisProps): ReactElement {
  const { locale } = useServices();
  const { startDate, endDate } = chart.range;
  const dayCount = countDaysBetween(startDate, endDate);
  const dateStyle = dayCount > MAX_DAYS_WITHOUT_YEAR ? 'shortMonthYear' : 'shortDayMonth';
  const middleDate = shiftDate(startDate, Math.round(dayCount / 2));

  function renderLabel(text: string): ReactElement {
    return (
      <AppText variant="tab" color={colors.textSecondary}>
        {text}
      </AppText>
    );
  }

  return (
    <Column gap="md" aria-hidden>
      <Row isSpread style={styles.dates}>
        {renderLabel(formatDate(startDate, dateStyle, locale))}
        {renderLabel(formatDate(middleDate, dateStyle, locale))}
        {renderLabel('Today')}
      </Row>
      <Row gap="sm" style={styles.legend}>
        <View style={styles.trendKey} />
        {renderLabel('Trend')}
        <View style={styles.entryKey} />
        {renderLabel('Weigh-ins')}
        {chart.periods.length > 0 && <View style={styles.periodKey} />}
        {chart.periods.length > 0 && renderLabel('Period')}
      </Row>
    </Column>
  );
});

const styles = StyleSheet.create({
  dates: { paddingLeft: spacing.lg },
  legend: { justifyContent: 'center' },
  trendKey: { width: 14, height: 3, borderRadius: radii.pill, backgroundColor: colors.primary },
  entryKey: {
    width: 6,
    height: 6,
    marginLeft: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.textSecondary,
  },
  periodKey: {
    width: 10,
    height: 10,
    marginLeft: spacing.sm,
    borderRadius: 3,
    backgroundColor: applyOpacity(colors.cycle, 0.5),
  },
});
