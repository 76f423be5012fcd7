import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { describeEquipment, describeSleepSchedule } from '@/components/profile/profileDescriptions';
import { HeroCard } from '@/components/ui/HeroCard';
import { DumbbellIcon, FlagIcon, MoonIcon } from '@/components/ui/icons';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { colors } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { isWithinGoalMargin } from '@/domain/stages/maintenance';
import { computeWeeklyTargetKg, DEFAULT_WEEKLY_LOSS_RATE } from '@/domain/stages/weeklyTarget';
import type { ProfileAnswers } from '@/types/profile';
import { formatWeekdays } from '@/utils/dateFormat';
import { formatCount } from '@/utils/text';
import { formatWeight } from '@/utils/units';

export function PlanSummary(): ReactElement {
  const { locale } = useServices();
  const answers = useFormContext<ProfileAnswers>().getValues();
  const { startWeightKg, goalWeightKg, trainingWeekdays, units } = answers;
  const weeklyTarget = formatWeight(computeWeeklyTargetKg(DEFAULT_WEEKLY_LOSS_RATE, startWeightKg), units);

  return (
    <>
      <HeroCard
        scene="adaptation"
        label="First stage"
        title="Two easy weeks"
        body="You start with adaptation: one small priority a day while you find your rhythm."
      />
      <ListCard>
        <ListRow
          icon={FlagIcon}
          title={`${formatWeight(startWeightKg, units)} to ${formatWeight(goalWeightKg, units)}`}
          caption={
            isWithinGoalMargin(startWeightKg, goalWeightKg)
              ? 'You’re close, so maintenance comes soon'
              : `About ${weeklyTarget} a week from week three`
          }
        />
        <ListRow
          icon={DumbbellIcon}
          color={colors.strength}
          title={`${formatCount(trainingWeekdays.length, 'strength session')} a week`}
          caption={`${formatWeekdays(trainingWeekdays)} · ${describeEquipment(answers)}`}
        />
        <ListRow
          icon={MoonIcon}
          color={colors.sleep}
          title="Built around your day"
          caption={describeSleepSchedule(answers, locale)}
        />
      </ListCard>
    </>
  );
}
