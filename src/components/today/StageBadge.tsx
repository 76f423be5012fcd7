import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { STAGE_ICONS } from '@/components/path/stageIcons';
import { Chip } from '@/components/ui/Chip';
import { Touchable } from '@/components/ui/Touchable';
import { STAGE_LABELS } from '@/constants/labels';
import { sizes } from '@/constants/theme';
import { getStageWeekNumber } from '@/domain/stages/stageTimeline';
import type { Plan } from '@/types/plan';

interface StageBadgeProps {
  plan: Plan;
}

export function StageBadge({ plan }: StageBadgeProps): ReactElement {
  const stageLabel = STAGE_LABELS[plan.stage];
  const hasWeekNumber = plan.stage === 'adaptation' || plan.stage === 'activeLoss';
  const label = hasWeekNumber ? `${stageLabel} · week ${getStageWeekNumber(plan)}` : stageLabel;

  return (
    <Touchable aria-label={`${label}. Open your path`} onPress={() => router.push('/path')} style={styles.target}>
      <Chip icon={STAGE_ICONS[plan.stage]} label={label} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
});
