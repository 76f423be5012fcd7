import { useQueryClient } from '@tanstack/react-query';

import { setCompletion, type CompletionChange } from '@/services/today/completions';
import { loadTodayOverview, type TodayOverview } from '@/services/today/todayOverview';
import type { DayPlan } from '@/types/dayPlan';

import { useServiceMutation } from './useServiceMutation';
import { useServiceQuery, type ServiceQueryOptions } from './useServiceQuery';

const TODAY_QUERY_KEY = ['today'];

export function useToday(options?: ServiceQueryOptions): TodayOverview | undefined {
  return useServiceQuery(TODAY_QUERY_KEY, loadTodayOverview, options);
}

function applyCompletion(dayPlan: DayPlan, { actionId, isDone }: CompletionChange): DayPlan {
  return {
    ...dayPlan,
    isPriorityDone: actionId === dayPlan.priorityId ? isDone : dayPlan.isPriorityDone,
    items: dayPlan.items.map((item) => (item.id === actionId ? { ...item, done: isDone } : item)),
  };
}

/** Returns a function that shows a completion at once and then stores it. A failed save is undone by the refetch. */
export function useSetCompletion(): (change: CompletionChange) => void {
  const queryClient = useQueryClient();
  return useServiceMutation(setCompletion, {
    onMutate: async (change) => {
      await queryClient.cancelQueries({ queryKey: TODAY_QUERY_KEY });
      queryClient.setQueryData<TodayOverview>(
        TODAY_QUERY_KEY,
        (today) => today && { ...today, dayPlan: applyCompletion(today.dayPlan, change) },
      );
    },
  }).mutate;
}
