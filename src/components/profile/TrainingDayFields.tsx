import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { ErrorText } from '@/components/ui/ErrorText';
import { CalendarIcon } from '@/components/ui/icons';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { WeekdayPicker } from '@/components/ui/WeekdayPicker';
import { LIMITS } from '@/constants/limits';
import { colors } from '@/constants/theme';
import { getDefaultTrainingWeekdays } from '@/domain/training/weekSchedule';
import { getTrainingWeekdaysError } from '@/domain/validation';
import { useProfileField } from '@/hooks/useProfileField';
import { formatCount } from '@/utils/text';

const DAY_COUNT_OPTIONS = Array.from({ length: LIMITS.trainingDays.max }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
  description: `${formatCount(index + 1, 'day')} a week`,
}));

export function TrainingDayFields(): ReactElement {
  const { value: weekdays, setValue, errorMessage } = useProfileField('trainingWeekdays', getTrainingWeekdaysError);

  return (
    <>
      <Section title="Days a week">
        <SegmentedControl
          label="Days a week"
          options={DAY_COUNT_OPTIONS}
          value={weekdays.length}
          onChange={(dayCount) => setValue(getDefaultTrainingWeekdays(dayCount))}
        />
      </Section>
      <Section title="Which days">
        <WeekdayPicker weekdays={weekdays} onChange={setValue} />
        <ErrorText message={errorMessage} />
      </Section>
      <Banner
        icon={CalendarIcon}
        color={colors.strength}
        title="Sessions never pile up"
        message="After a short night, that day’s session moves to a free day. If you skip one, there’s nothing to make up."
      />
    </>
  );
}
