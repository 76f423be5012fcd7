import type { ActionIcon, ActionVariant, DailyAction } from '@/types/action';
import type { PriorityType } from '@/types/dayPlan';
import type { WindDownId } from '@/types/rest';
import type { SourceTopic } from '@/types/sourceNote';

import type { DayContext, PlannedSession } from './dayContext';

export const WORKOUT_ACTION_ID = 'workout';
export const WEIGH_IN_ACTION_ID = 'weigh-in';
export const SHORT_SESSION_TITLE = 'A short strength session';

/** Anything that can be a priority or a checklist item: a catalogue action, the workout or the weigh-in. */
export interface PlanTask extends ActionVariant {
  id: string;
  type: PriorityType;
  icon: ActionIcon;
  sourceTopic: SourceTopic;
  reducedVariant?: ActionVariant;
  occasion?: DailyAction['occasion'];
  windDownId?: WindDownId;
}

export function createWeighInTask(isAfterBreakfast: boolean): PlanTask {
  return {
    id: WEIGH_IN_ACTION_ID,
    type: 'weigh',
    icon: 'scale',
    sourceTopic: 'selfWeighing',
    title: 'A quick weigh-in',
    detail: isAfterBreakfast ? 'Whenever it suits you' : 'Before {breakfast}, if you can',
    durationMinutes: 1,
  };
}

export function createWorkoutTask(session: PlannedSession): PlanTask {
  const floorNote = session.hasFloorExercise ? '' : ', no floor work';
  return {
    id: WORKOUT_ACTION_ID,
    type: 'workout',
    icon: 'dumbbell',
    sourceTopic: 'strength',
    title: session.name,
    detail: `${session.durationMinutes} minutes${floorNote}`,
    durationMinutes: session.durationMinutes,
    reducedVariant: {
      title: SHORT_SESSION_TITLE,
      detail: `${session.shortDurationMinutes} minutes${floorNote}`,
      durationMinutes: session.shortDurationMinutes,
    },
  };
}

/** The reducedVariant of a wind-down is unguided. */
export function hasFlow(task: PlanTask, isReduced: boolean): boolean {
  if (task.type === 'meal') return task.occasion !== 'anyTime';
  if (task.type === 'winddown') return task.windDownId !== undefined && !isReduced;
  return true;
}

/** A walk is shortened on a period day, unless it was written for one. */
export function isShortenedForPeriod(task: PlanTask | DailyAction, context: DayContext): boolean {
  const isPeriodAction = 'suits' in task && task.suits.includes('period');
  return task.type === 'walk' && context.situations.includes('period') && !isPeriodAction;
}
