import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SourceNoteLink } from '@/components/sources/SourceNoteLink';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Column';
import { FeatureList } from '@/components/ui/FeatureList';
import {
  BedIcon,
  CalendarIcon,
  ChartLineIcon,
  DropletIcon,
  HeartIcon,
  SparklesIcon,
  TargetIcon,
  UtensilsIcon,
  ZapIcon,
} from '@/components/ui/icons';
import type { IconTileProps } from '@/components/ui/IconTile';
import { colors, spacing } from '@/constants/theme';
import type { DayPlan, PlanFactor } from '@/types/dayPlan';

const FACTOR_TILES: Record<PlanFactor['kind'], IconTileProps> = {
  checkIn: { icon: SparklesIcon },
  sleep: { icon: BedIcon, color: colors.sleep },
  energy: { icon: ZapIcon },
  hunger: { icon: UtensilsIcon, color: colors.meals },
  schedule: { icon: CalendarIcon, color: colors.strength },
  cycle: { icon: DropletIcon, color: colors.cycle },
  trend: { icon: ChartLineIcon },
  bodyPattern: { icon: HeartIcon, color: colors.cycle },
  weeklyFocus: { icon: TargetIcon, color: colors.meals },
};

interface PriorityExplanationProps {
  dayPlan: DayPlan;
}

export function PriorityExplanation({ dayPlan }: PriorityExplanationProps): ReactElement {
  const features = dayPlan.factors.map(({ kind, input, effect }) => ({
    ...FACTOR_TILES[kind],
    title: input,
    caption: effect,
  }));

  return (
    <Column gap="lg" style={styles.explanation}>
      <AppText variant="label" role="heading" color={colors.textOnHero}>
        What shaped today
      </AppText>
      <FeatureList features={features} />
      <SourceNoteLink topic={dayPlan.priorityDetails.sourceTopic} />
    </Column>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingVertical: spacing.lg, borderTopWidth: 1, borderTopColor: colors.borderHighlight },
});
