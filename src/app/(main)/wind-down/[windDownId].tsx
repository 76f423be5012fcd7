import { useLocalSearchParams } from 'expo-router';
import { useId, type ReactElement } from 'react';

import { WindDownSession } from '@/components/rest/WindDownSession';
import { Screen } from '@/components/ui/Screen';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { loadTodayOverview } from '@/services/today/todayOverview';
import { WIND_DOWN_IDS } from '@/types/rest';

/** A windDownId that is not in the catalogue, such as `today`, selects the wind-down of the day's plan. */
export default function WindDownScreen(): ReactElement {
  const { windDownId } = useLocalSearchParams<{ windDownId: string }>();
  // A key for each mount loads the plan afresh: after a notification tap, a cached plan can be a day old.
  const today = useServiceQuery(['windDownDay', useId()], loadTodayOverview);

  if (!today) return <Screen isDim />;
  return (
    <WindDownSession
      key={windDownId}
      windDownId={WIND_DOWN_IDS.find((id) => id === windDownId)}
      dayPlan={today.dayPlan}
    />
  );
}
