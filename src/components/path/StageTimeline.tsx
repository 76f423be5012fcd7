import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Column';
import { CheckIcon } from '@/components/ui/icons';
import { STAGE_LABELS } from '@/constants/labels';
import { applyOpacity, colors, radii, sizes, spacing } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { GOAL_MARGIN_KG } from '@/domain/stages/maintenance';
import type { StageTimelineEntry } from '@/domain/stages/stageTimeline';
import type { StageOverview } from '@/services/plan/stageOverview';
import type { Stage } from '@/types/plan';
import type { LocaleSettings } from '@/types/preferences';
import { formatShortDateInContext, formatDateRange } from '@/utils/dateFormat';
import { formatWeight } from '@/utils/units';

import { CurrentStageCard } from './CurrentStageCard';
import { STAGE_ICONS } from './stageIcons';

interface StageTimelineProps {
  overview: StageOverview;
}

function describeEntry(entry: StageTimelineEntry, overview: StageOverview, locale: LocaleSettings): string {
  const { plan, profile, stageStartDate, stageWeekNumber } = overview;
  if (entry.isCurrent) {
    return `You are here · week ${stageWeekNumber}, from ${formatShortDateInContext(stageStartDate, plan.currentDate, locale)}`;
  }
  if (entry.completedRange) return formatDateRange(entry.completedRange, plan.currentDate, locale);

  const conditions: Record<Stage, string> = {
    adaptation: 'Your first two weeks',
    activeLoss: 'A steady pace, with a new theme each week',
    plateauReview: 'Only if your trend holds level for three weeks. You take stock, then carry on.',
    maintenance: `Begins within ${formatWeight(GOAL_MARGIN_KG, profile.units)} of your goal`,
  };
  return plan.stage === 'maintenance' ? 'You didn’t need this stage' : conditions[entry.stage];
}

function StageMarker({ stage, isCurrent, completedRange }: StageTimelineEntry): ReactElement {
  const isCompleted = !isCurrent && completedRange !== null;
  const Icon = isCompleted ? CheckIcon : STAGE_ICONS[stage];
  const inactiveColor = isCompleted ? colors.primary : colors.textSecondary;

  return (
    <View style={[styles.marker, isCompleted && styles.completedMarker, isCurrent && styles.currentMarker]}>
      <Icon size={20} color={isCurrent ? colors.textInverse : inactiveColor} />
    </View>
  );
}

export function StageTimeline({ overview }: StageTimelineProps): ReactElement {
  const { locale } = useServices();

  return (
    <View style={styles.timeline}>
      {overview.timeline.map((entry, index) => (
        <View key={entry.stage} style={styles.entry}>
          <View aria-hidden style={styles.rail}>
            <StageMarker {...entry} />
            {index < overview.timeline.length - 1 && <View style={styles.connector} />}
          </View>
          <Column gap="md" isFlexible style={styles.details}>
            <Column accessible>
              <AppText variant="heading">{STAGE_LABELS[entry.stage]}</AppText>
              <AppText variant="caption">{describeEntry(entry, overview, locale)}</AppText>
            </Column>
            {entry.isCurrent && <CurrentStageCard overview={overview} />}
          </Column>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { marginTop: spacing.md },
  entry: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  marker: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  completedMarker: { backgroundColor: applyOpacity(colors.primary) },
  currentMarker: { backgroundColor: colors.primary, boxShadow: `0 0 0 5px ${applyOpacity(colors.primary, 0.2)}` },
  connector: { flex: 1, width: 2, minHeight: spacing.md, marginVertical: spacing.sm, backgroundColor: colors.track },
  details: { paddingBottom: spacing.xl },
});
