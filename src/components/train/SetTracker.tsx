import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CheckIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/Row';
import { Stepper } from '@/components/ui/Stepper';
import { surfaceStyles } from '@/components/ui/surfaceStyles';
import { LIMITS } from '@/constants/limits';
import { colors, spacing } from '@/constants/theme';
import { getExercise } from '@/domain/training/exerciseFilter';
import { REP_RANGES } from '@/domain/training/progression';
import type { ActiveExercise } from '@/types/workout';
import { capitalizeFirstLetter } from '@/utils/text';

import { HoldTimer } from './HoldTimer';

interface SetTrackerProps {
  exercise: ActiveExercise;
  onChangeReps: (reps: number) => void;
  onFinishHold: (heldSeconds: number) => void;
}

export function SetTracker({ exercise, onChangeReps, onFinishHold }: SetTrackerProps): ReactElement {
  const { measure } = getExercise(exercise.exerciseId);

  function renderSet(setIndex: number): ReactElement {
    const completedReps = exercise.completedReps[setIndex];
    const isCurrent = setIndex === exercise.completedReps.length;
    return (
      <Row key={setIndex} gap="xs" style={[surfaceStyles.control, styles.set, isCurrent && surfaceStyles.selected]}>
        {completedReps !== undefined && <CheckIcon size={16} color={colors.primary} />}
        <AppText variant="chip" color={isCurrent ? colors.primaryLight : colors.textOnHero}>
          {completedReps === undefined
            ? `Set ${setIndex + 1}`
            : `${completedReps} ${measure === 'reps' ? 'reps' : 's'}`}
        </AppText>
      </Row>
    );
  }

  return (
    <Card style={styles.card}>
      <Row gap="xs" isWrapping>
        {Array.from({ length: exercise.sets }, (_, setIndex) => renderSet(setIndex))}
      </Row>
      <Row isSpread isWrapping>
        <AppText variant="heading">{capitalizeFirstLetter(measure)}</AppText>
        <Stepper
          label={measure}
          value={exercise.reps}
          limit={LIMITS[measure]}
          step={REP_RANGES[measure].step}
          onChange={onChangeReps}
        />
      </Row>
      {measure === 'seconds' && <HoldTimer durationSeconds={exercise.reps} onStopEarly={onFinishHold} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg },
  set: { flexGrow: 1, minHeight: 40, justifyContent: 'center', paddingHorizontal: spacing.sm },
});
