import type { ReactElement } from 'react';

import { ProgressSummary } from '@/components/progress/ProgressSummary';
import { WeightEntryRow } from '@/components/progress/WeightEntryRow';
import { ListScreen } from '@/components/ui/ListScreen';
import { Screen } from '@/components/ui/Screen';
import { useCalendarDate } from '@/hooks/useCalendarDate';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useRemoveWeightEntry } from '@/hooks/useRemoveWeightEntry';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { loadProgressOverview, loadWeightEntryPage } from '@/services/weight/progressOverview';

export default function ProgressScreen(): ReactElement {
  const overview = useServiceQuery(['progress'], loadProgressOverview);
  const entries = usePagedQuery(['weightEntries'], loadWeightEntryPage);
  const removeEntry = useRemoveWeightEntry();
  const today = useCalendarDate();

  if (!overview) return <Screen />;
  return (
    <ListScreen
      {...entries}
      initialRowCount={3}
      getKey={(entry) => String(entry.id)}
      renderRow={(entry) => (
        <WeightEntryRow {...entry} today={today} units={overview.profile.units} onDelete={removeEntry} />
      )}
    >
      <ProgressSummary overview={overview} />
    </ListScreen>
  );
}
