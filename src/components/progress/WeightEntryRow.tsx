import { memo, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { SwipeToDelete } from '@/components/ui/SwipeToDelete';
import { useServices } from '@/contexts/ServicesContext';
import { openSheet } from '@/stores/sheetStore';
import type { LocalDate } from '@/types/calendar';
import type { WeightUnit } from '@/types/profile';
import type { WeightEntry, WeightEntryWithTrend } from '@/types/weight';
import { formatRelativeDate } from '@/utils/dateFormat';
import { formatWeight } from '@/utils/units';

// The entry's fields are separate props, so that a reloaded list with equal values renders no row again.
interface WeightEntryRowProps extends WeightEntryWithTrend {
  today: LocalDate;
  units: WeightUnit;
  onDelete: (entry: WeightEntry) => void;
}

export const WeightEntryRow = memo(function WeightEntryRow({
  today,
  units,
  onDelete,
  ...entry
}: WeightEntryRowProps): ReactElement {
  const { locale } = useServices();
  const dateText = formatRelativeDate(entry.date, today, locale);
  const weightText = formatWeight(entry.weightKg, units);

  return (
    <SwipeToDelete onDelete={() => onDelete(entry)}>
      {(isRevealed) => (
        <ListRow
          aria-label={`${dateText}, ${weightText}. Edit or delete`}
          title={dateText}
          caption={`Trend ${formatWeight(entry.trendKg, units)}`}
          trailing={<AppText variant="heading">{weightText}</AppText>}
          onPress={() => !isRevealed && openSheet('weighIn', entry)}
        />
      )}
    </SwipeToDelete>
  );
});
