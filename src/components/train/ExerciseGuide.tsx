import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Repeat2Icon } from '@/components/ui/icons';
import { Row } from '@/components/ui/Row';
import { getExercise } from '@/domain/training/exerciseFilter';
import type { ActiveExercise } from '@/types/workout';

import { ExerciseFrame } from './ExerciseFrame';
import { describePrescription } from './trainingDescriptions';

interface ExerciseGuideProps {
  exercise: ActiveExercise;
  /** Undefined when no alternative qualifies, which hides the button. */
  onSwap: (() => void) | undefined;
}

export function ExerciseGuide({ exercise, onSwap }: ExerciseGuideProps): ReactElement {
  const { name } = getExercise(exercise.exerciseId);
  const previousResult = exercise.previousReps.length > 0 ? ` · last time ${exercise.previousReps.join(', ')}` : '';

  return (
    <>
      <ExerciseFrame exerciseId={exercise.exerciseId} />
      <Row isWrapping>
        <Column style={styles.title}>
          <AppText variant="cardTitle" role="heading">
            {name}
          </AppText>
          <AppText variant="caption">{describePrescription(exercise) + previousResult}</AppText>
        </Column>
        {onSwap && <Button isCompact variant="secondary" icon={Repeat2Icon} label="Swap" onPress={onSwap} />}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1, flexBasis: 160 },
});
