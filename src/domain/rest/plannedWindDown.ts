import type { DailyAction } from '@/types/action';
import type { GeneratedDayPlan } from '@/types/dayPlan';
import type { WindDownId } from '@/types/rest';

import { findAction } from '../dayPlan/actionSelection';

function listGuidedActions({ priorityId, items }: GeneratedDayPlan): DailyAction[] {
  const actionIds = [priorityId, ...items.map((item) => item.id)];
  return actionIds
    .flatMap((actionId) => findAction(actionId) ?? [])
    .filter((action) => action.windDownId !== undefined);
}

/** Returns the guided wind-down in dayPlan, or the shortest one when it has none. */
export function getPlannedWindDownId(dayPlan: GeneratedDayPlan): WindDownId {
  return listGuidedActions(dayPlan)[0]?.windDownId ?? 'slowBreathing';
}

/** Returns the action that finishing windDownId completes: its own, or else any guided wind-down in dayPlan. */
export function findWindDownAction(dayPlan: GeneratedDayPlan, windDownId: WindDownId): DailyAction | undefined {
  const actions = listGuidedActions(dayPlan);
  return actions.find((action) => action.windDownId === windDownId) ?? actions[0];
}
