import { EXERCISES } from '@/constants/exercises';
import type { Exercise } from '@/types/exercise';
import { EQUIPMENT, type Profile } from '@/types/profile';
import type { ActiveExercise } from '@/types/workout';

export type TrainingPreferences = Pick<Profile, 'equipment' | 'floorWork' | 'bodyPatterns'>;

const EXERCISES_BY_ID = new Map(EXERCISES.map((exercise) => [exercise.id, exercise]));

export function getExercise(exerciseId: string): Exercise {
  const exercise = EXERCISES_BY_ID.get(exerciseId);
  if (!exercise) throw new Error(`Unknown exerciseId "${exerciseId}"`);
  return exercise;
}

export function getTrainingPreferences(profile: TrainingPreferences, isTravel: boolean): TrainingPreferences {
  return isTravel ? { ...profile, equipment: [] } : profile;
}

export function isExerciseAllowed(exercise: Exercise, preferences: TrainingPreferences): boolean {
  const availableEquipment = preferences.equipment.includes('gym') ? EQUIPMENT : preferences.equipment;
  if (exercise.floor && !preferences.floorWork) return false;
  if (exercise.loadsKnees && preferences.bodyPatterns.includes('sensitiveKnees')) return false;
  return exercise.equipment.every((equipment) => availableEquipment.includes(equipment));
}

/** Lists the allowed swaps. After a swap they include the planned exercise, so that the swap can be undone. */
export function listAlternatives(
  { exerciseId, swappedFrom }: Pick<ActiveExercise, 'exerciseId' | 'swappedFrom'>,
  preferences: TrainingPreferences,
): Exercise[] {
  const plannedExercise = getExercise(swappedFrom ?? exerciseId);
  return [plannedExercise, ...plannedExercise.alternatives.map(getExercise)].filter(
    (exercise) => exercise.id !== exerciseId && isExerciseAllowed(exercise, preferences),
  );
}
