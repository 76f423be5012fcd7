import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { TextButton } from '@/components/ui/TextButton';
import { useServices } from '@/contexts/ServicesContext';
import {
  advanceExercise,
  completeSet,
  getCurrentExercise,
  setCurrentReps,
  swapExercise,
} from '@/domain/training/activeWorkout';
import { listAlternatives } from '@/domain/training/exerciseFilter';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { usePremiumAction } from '@/hooks/usePremiumAction';
import { useWorkoutPlayer } from '@/hooks/useWorkoutPlayer';
import type { WorkoutPlayerInputs } from '@/services/training/workout';
import type { Exercise } from '@/types/exercise';
import { triggerHaptic } from '@/utils/haptics';

import { ExerciseCues } from './ExerciseCues';
import { ExerciseGuide } from './ExerciseGuide';
import { RestTimer } from './RestTimer';
import { SetTracker } from './SetTracker';
import { SwapSheet } from './SwapSheet';

export function WorkoutPlayer(inputs: WorkoutPlayerInputs): ReactElement {
  const { clock } = useServices();
  const isShortWindow = useIsShortWindow();
  const { workout, isFinishing, updateWorkout, finishEarly } = useWorkoutPlayer(inputs);
  const [isSwapOpen, setIsSwapOpen] = useState(false);
  const openSwapSheet = usePremiumAction('trainingVariety', () => setIsSwapOpen(true));
  const { restPeriod, exerciseIndex } = workout;
  const exercise = getCurrentExercise(workout);
  const alternatives = listAlternatives(exercise, inputs.preferences);

  useKeepAwake();

  function handleFinishSet(reps?: number): void {
    triggerHaptic('impact');
    updateWorkout(completeSet(workout, clock.getNow().getTime(), reps));
  }

  function handleSwap(alternative: Exercise): void {
    setIsSwapOpen(false);
    updateWorkout(swapExercise(workout, alternative, inputs.recentLogs));
  }

  const footer = (
    <>
      {!restPeriod && <Button label="Finish set" isBusy={isFinishing} onPress={handleFinishSet} />}
      <Row gap="xs" isSpread isWrapping>
        <TextButton label="Skip this exercise" onPress={() => updateWorkout(advanceExercise(workout))} />
        <TextButton label="Finish early" onPress={finishEarly} />
      </Row>
    </>
  );

  return (
    <>
      <Screen
        key={exerciseIndex}
        header={
          <ScreenHeader
            dismissal="close"
            progress={{ stepNumber: exerciseIndex + 1, stepCount: workout.exercises.length }}
          />
        }
        footer={footer}
      >
        {restPeriod ? (
          <RestTimer
            restPeriod={restPeriod}
            nextExercise={exercise}
            onChange={(changed) => updateWorkout({ ...workout, restPeriod: changed })}
          />
        ) : (
          <>
            <ExerciseGuide exercise={exercise} onSwap={alternatives.length > 0 ? openSwapSheet : undefined} />
            {!isShortWindow && <ExerciseCues exerciseId={exercise.exerciseId} />}
            <SetTracker
              exercise={exercise}
              onChangeReps={(reps) => updateWorkout(setCurrentReps(workout, reps))}
              onFinishHold={handleFinishSet}
            />
            {isShortWindow && <ExerciseCues exerciseId={exercise.exerciseId} />}
          </>
        )}
      </Screen>
      <SwapSheet
        isOpen={isSwapOpen}
        alternatives={alternatives}
        onSelect={handleSwap}
        onClose={() => setIsSwapOpen(false)}
      />
    </>
  );
}
