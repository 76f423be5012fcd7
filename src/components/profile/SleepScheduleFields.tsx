import type { ReactElement } from 'react';

import { DateTimeRow } from '@/components/ui/DateTimeRow';
import { ErrorText } from '@/components/ui/ErrorText';
import { HeroCard } from '@/components/ui/HeroCard';
import { MoonIcon, SunriseIcon } from '@/components/ui/icons';
import { ListCard } from '@/components/ui/ListCard';
import { colors } from '@/constants/theme';
import { getSleepScheduleError } from '@/domain/validation';
import { useProfileField } from '@/hooks/useProfileField';
import { formatDuration } from '@/utils/dateFormat';
import { countMinutesBetween } from '@/utils/localTime';

export function SleepScheduleFields(): ReactElement {
  const wakeTime = useProfileField('wakeTime');
  const bedTime = useProfileField('bedTime', getSleepScheduleError);
  const errorMessage = getSleepScheduleError({ wakeTime: wakeTime.value, bedTime: bedTime.value });

  return (
    <>
      <ListCard>
        <DateTimeRow
          mode="time"
          icon={SunriseIcon}
          color={colors.meals}
          title="Usual wake time"
          value={wakeTime.value}
          onChange={wakeTime.setValue}
        />
        <DateTimeRow
          mode="time"
          icon={MoonIcon}
          color={colors.sleep}
          title="Usual bedtime"
          value={bedTime.value}
          onChange={bedTime.setValue}
        />
      </ListCard>
      <ErrorText message={errorMessage} />
      {errorMessage === undefined && (
        <HeroCard
          scene="winddown"
          label="Time in bed"
          title={formatDuration(countMinutesBetween(bedTime.value, wakeTime.value))}
          body="Each new plan arrives while you sleep, so a late night still counts as the same day."
        />
      )}
    </>
  );
}
