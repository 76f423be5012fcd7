import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { CountdownRing } from '@/components/ui/CountdownRing';
import { PlusIcon } from '@/components/ui/icons';
import { ListCard } from '@/components/ui/ListCard';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { colors, spacing } from '@/constants/theme';
import { extendRestPeriod, getRemainingRestSeconds, REST_EXTENSION_SECONDS } from '@/domain/training/activeWorkout';
import { useNow } from '@/hooks/useNow';
import type { ActiveExercise, RestPeriod } from '@/types/workout';
import { triggerHaptic } from '@/utils/haptics';

import { ExerciseRow } from './ExerciseRow';

const HAPTIC_COUNTDOWN_SECONDS = 3;

interface RestTimerProps {
  restPeriod: RestPeriod;
  nextExercise: ActiveExercise;
  /** Receives null when the rest ends. */
  onChange: (restPeriod: RestPeriod | null) => void;
}

export function RestTimer({ restPeriod, nextExercise, onChange }: RestTimerProps): ReactElement {
  const remainingSeconds = getRemainingRestSeconds(restPeriod, useNow(250).getTime());
  const wholeSeconds = Math.ceil(remainingSeconds);
  const endRest = useEffectEvent(() => onChange(null));

  useEffect(() => {
    if (wholeSeconds <= HAPTIC_COUNTDOWN_SECONDS) triggerHaptic(wholeSeconds === 0 ? 'success' : 'impact');
    if (wholeSeconds === 0) endRest();
  }, [wholeSeconds]);

  return (
    <>
      <Column gap="xl" isCentered style={styles.timer}>
        <CountdownRing
          isRunning
          durationSeconds={restPeriod.durationSeconds}
          remainingSeconds={remainingSeconds}
          caption="of rest"
          color={colors.strength}
        />
        <Row isWrapping style={styles.buttons}>
          <Button
            isCompact
            variant="secondary"
            isRepeatable
            icon={PlusIcon}
            label={`${REST_EXTENSION_SECONDS} seconds`}
            onPress={() => onChange(extendRestPeriod(restPeriod))}
          />
          <Button isCompact variant="light" label="Skip rest" onPress={() => onChange(null)} />
        </Row>
      </Column>
      <Section title="Up next">
        <ListCard>
          <ExerciseRow
            exerciseId={nextExercise.exerciseId}
            caption={`Set ${nextExercise.completedReps.length + 1} of ${nextExercise.sets}`}
          />
        </ListCard>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { justifyContent: 'center' },
  timer: { flexGrow: 1, paddingVertical: spacing.sm },
});
