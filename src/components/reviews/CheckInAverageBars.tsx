import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldLabel } from '@/components/checkIn/FieldLabel';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Column';
import { BedIcon, UtensilsIcon, ZapIcon } from '@/components/ui/icons';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { colors } from '@/constants/theme';
import type { CheckInAverages } from '@/types/checkIn';

const AVERAGE_BARS = [
  { name: 'avgHunger', label: 'Hunger', icon: UtensilsIcon, color: colors.meals, scaleMax: 5, suffix: '' },
  { name: 'avgEnergy', label: 'Energy', icon: ZapIcon, color: colors.movement, scaleMax: 5, suffix: '' },
  { name: 'avgSleep', label: 'Sleep', icon: BedIcon, color: colors.sleep, scaleMax: 10, suffix: ' h' },
] as const;

interface CheckInAverageBarsProps {
  averages: CheckInAverages;
}

export function CheckInAverageBars({ averages }: CheckInAverageBarsProps): ReactElement {
  if (averages.avgSleep === null)
    return <AppText>There were no check-ins, so there are no averages this time.</AppText>;

  return (
    <Column gap="md">
      {AVERAGE_BARS.map(({ name, scaleMax, suffix, ...labelProps }) => {
        const average = averages[name] ?? 0;
        return (
          <Row key={name} gap="sm">
            <View style={styles.label}>
              <FieldLabel {...labelProps} />
            </View>
            <Column isFlexible aria-hidden>
              <ProgressBar label={labelProps.label} fraction={average / scaleMax} color={labelProps.color} />
            </Column>
            <AppText variant="row" style={styles.value}>{`${average.toFixed(1)}${suffix}`}</AppText>
          </Row>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { minWidth: 86 },
  value: { minWidth: 42, textAlign: 'right' },
});
