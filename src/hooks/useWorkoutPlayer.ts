import { router } from 'expo-router';
import { useState } from 'react';

import { enforcePreferences, hasRemainingExercise } from '@/domain/training/activeWorkout';
import { finishWorkout, saveWorkout, type WorkoutPlayerInputs } from '@/services/training/workout';
import type { ActiveWorkout, WorkoutLog } from '@/types/workout';
import { triggerHaptic } from '@/utils/haptics';
import { navigateBack } from '@/utils/navigation';

import { useServiceMutation } from './useServiceMutation';

interface WorkoutPlayer {
  /** Always has a current exercise. */
  workout: ActiveWorkout;
  isFinishing: boolean;
  /** Shows and stores the next state, or finishes the workout when that has no exercise left. */
  updateWorkout: (nextWorkout: ActiveWorkout) => void;
  finishEarly: () => void;
}

function showSummary(log: WorkoutLog | null): void {
  if (!log) return navigateBack();
  triggerHaptic('success');
  router.replace(`/workout/logs/${log.id}`);
}

export function useWorkoutPlayer({ storedWorkout, preferences, recentLogs }: WorkoutPlayerInputs): WorkoutPlayer {
  const [currentWorkout, setCurrentWorkout] = useState(storedWorkout);
  const { mutate: saveProgress } = useServiceMutation(saveWorkout);
  const { mutate: finishSession, isPending } = useServiceMutation(finishWorkout, { onSuccess: showSummary });
  const workout = enforcePreferences(currentWorkout, preferences, recentLogs);

  function updateWorkout(nextWorkout: ActiveWorkout): void {
    if (isPending) return;
    if (!hasRemainingExercise(nextWorkout)) return finishSession(nextWorkout);
    setCurrentWorkout(nextWorkout);
    saveProgress(nextWorkout);
  }

  function finishEarly(): void {
    if (!isPending) finishSession(workout);
  }

  return { workout, isFinishing: isPending, updateWorkout, finishEarly };
}
