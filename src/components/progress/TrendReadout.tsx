import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip, type ChipProps } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Column';
import { CheckIcon, MoveRightIcon, ScaleIcon, TrendingDownIcon, TrendingUpIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/Row';
import { colors } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import type { FourWeekTrend } from '@/domain/trend/trendDirection';
import type { ChartRow } from '@/domain/trend/weightChart';
import { useCalendarDate } from '@/hooks/useCalendarDate';
import type { WeightUnit } from '@/types/profile';
import { formatDateInContext } from '@/utils/dateFormat';
import { formatWeight, formatWeightChange, formatWeightValue } from '@/utils/units';

export interface TrendReadoutProps {
  trendKg: number;
  fourWeekTrend: FourWeekTrend | null;
  /** True in maintenance while the trend is inside its range. The range then replaces the four-week change. */
  isWithinRange: boolean;
  /** The day under the user's finger on the chart. */
  selectedRow: ChartRow | null;
  units: WeightUnit;
}

function describeFourWeekTrend({ changeKg, direction }: FourWeekTrend, units: WeightUnit): ChipProps {
  if (direction === 'level') return { icon: MoveRightIcon, label: 'Level for 4 weeks', color: colors.strength };
  const label = `${formatWeightChange(changeKg, units)} in 4 weeks`;
  const color = direction === 'falling' ? colors.primary : colors.strength;
  return { icon: changeKg < 0 ? TrendingDownIcon : TrendingUpIcon, label, color };
}

export function TrendReadout(props: TrendReadoutProps): ReactElement {
  const { trendKg, fourWeekTrend, isWithinRange, selectedRow, units } = props;
  const { locale } = useServices();
  const today = useCalendarDate();
  const displayedKg = selectedRow ? selectedRow.trendKg : trendKg;

  return (
    <Column>
      <Row isSpread style={styles.labels}>
        <AppText variant="label">
          {selectedRow ? formatDateInContext(selectedRow.date, today, locale) : 'Trend'}
        </AppText>
        {selectedRow?.weightKg != null && (
          <Row gap="xs">
            <ScaleIcon size={14} color={colors.textSecondary} />
            <AppText variant="caption">{formatWeight(selectedRow.weightKg, units)}</AppText>
          </Row>
        )}
      </Row>
      <Row gap="xs" isSpread isWrapping>
        <Row gap="xs" accessible style={styles.value}>
          <AppText variant="display">{displayedKg === null ? '–' : formatWeightValue(displayedKg, units)}</AppText>
          <AppText variant="heading" color={colors.textSecondary}>
            {units}
          </AppText>
        </Row>
        {isWithinRange && <Chip icon={CheckIcon} label="In your range" />}
        {!isWithinRange && fourWeekTrend && <Chip {...describeFourWeekTrend(fourWeekTrend, units)} />}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  labels: { minHeight: 18 },
  value: { alignItems: 'baseline', minWidth: 130 },
});
