import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { STAGE_ICONS } from '@/components/path/stageIcons';
import { Chip } from '@/components/ui/Chip';
import { Touchable } from '@/components/ui/Touchable';
import { STAGE_LABELS } from '@/constants/labels';
import { sizes } from '@/constants/theme';
import type { Stage } from '@/types/plan';

interface StageBadgeProps {
  stage: Stage;
  weekNumber: number;
}

export const StageBadge = memo(function StageBadge({ stage, weekNumber }: StageBadgeProps): ReactElement {
  const stageLabel = STAGE_LABELS[stage];
  const hasWeekNumber = stage === 'adaptation' || stage === 'activeLoss';
  const label = hasWeekNumber ? `${stageLabel} · week ${weekNumber}` : stageLabel;

  return (
    <Touchable aria-label={`${label}. Open your path`} onPress={() => router.navigate('/path')} style={styles.target}>
      <Chip icon={STAGE_ICONS[stage]} label={label} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
});
