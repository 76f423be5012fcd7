import { router } from 'expo-router';

import { startWalk } from '@/services/today/walk';
import { openSheet } from '@/stores/sheetStore';
import type { DayPlan, PriorityType } from '@/types/dayPlan';

import { useServiceMutation } from './useServiceMutation';

/** Returns a function that opens the screen that carries out the priority of dayPlan. */
export function usePriorityFlow(dayPlan: DayPlan, isInProgress: boolean): () => void {
  const { date, priorityId, priorityType, priorityDetails } = dayPlan;
  const { mutate: beginWalk } = useServiceMutation(startWalk, { onSuccess: () => router.navigate('/walk') });
  const flowOpeners: Record<PriorityType, () => void> = {
    meal: () => router.navigate({ pathname: '/meals/photo', params: { actionId: priorityId } }),
    workout: () => router.navigate(isInProgress ? '/workout/player' : '/workout/today'),
    weigh: () => openSheet('weighIn'),
    winddown: () => router.navigate(`/wind-down/${priorityDetails.windDownId}`),
    walk: () => beginWalk({ date, actionId: priorityId }),
  };
  return flowOpeners[priorityType];
}
