import type { GeneratedDayPlan } from '@/types/dayPlan';
import { hashText } from '@/utils/hash';

import { buildChecklist } from './checklist';
import { buildDayContext, type DayPlanInputs } from './dayContext';
import { listPlanFactors } from './factors';
import { resolvePlaceholders, resolveVariant } from './placeholders';
import { hasFlow } from './planTask';
import { selectPriority } from './priorityRules';
import { getPrioritySize } from './prioritySize';

export function generateDayPlan(inputs: DayPlanInputs): GeneratedDayPlan {
  const context = buildDayContext(inputs);
  const priority = selectPriority(context);
  const { task } = priority;
  const size = getPrioritySize(task, context);
  const isReduced = size !== 'full';
  const { title, detail, durationMinutes } = resolveVariant(task, isReduced, context);
  return {
    date: inputs.date,
    priorityId: task.id,
    priorityAction: title,
    priorityType: task.type,
    priorityReason: resolvePlaceholders(priority.reason, context),
    priorityDetails: {
      detail,
      durationMinutes,
      size,
      sourceTopic: task.sourceTopic,
      hasFlow: hasFlow(task, isReduced),
      windDownId: task.windDownId,
    },
    items: buildChecklist(context, priority),
    factors: listPlanFactors(context),
    weeklyFocusId: inputs.weeklyFocusId,
    isRestart: context.situations.includes('restart'),
  };
}

export function hashDayPlanInputs(inputs: DayPlanInputs): string {
  return hashText(JSON.stringify(inputs)).toString(16);
}
