import type { ReactElement } from 'react';

import { ArrowRightIcon, DumbbellIcon, MoveHorizontalIcon, SaladIcon, TrendingDownIcon } from '@/components/ui/icons';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow, type ListRowContent } from '@/components/ui/ListRow';
import { colors } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { GOAL_MARGIN_KG } from '@/domain/stages/maintenance';
import { getStageEndDate } from '@/domain/stages/transitions';
import type { StageOverview } from '@/services/plan/stageOverview';
import type { LocaleSettings } from '@/types/preferences';
import { formatDate, formatWeekday } from '@/utils/dateFormat';
import { formatCount } from '@/utils/text';
import { formatWeight } from '@/utils/units';

import { describeTarget } from './stageDescriptions';

interface CurrentStageCardProps {
  overview: StageOverview;
}

function describeNextStage({ plan, profile }: StageOverview, locale: LocaleSettings): ListRowContent {
  if (plan.stage === 'maintenance') return { title: 'No end date', caption: 'Stay until you choose a new goal' };
  const endDate = getStageEndDate(plan);
  if (endDate)
    return {
      title: 'Next: active loss',
      caption: `${formatWeekday(endDate)}, ${formatDate(endDate, 'dayMonth', locale)}`,
    };
  return {
    title: 'Next: maintenance',
    caption: `When your trend reaches ${formatWeight(profile.goalWeightKg + GOAL_MARGIN_KG, profile.units)}`,
  };
}

export function CurrentStageCard({ overview }: CurrentStageCardProps): ReactElement {
  const { locale } = useServices();
  const { plan, profile, sessionDurationMinutes } = overview;

  return (
    <ListCard>
      <ListRow
        icon={plan.stage === 'maintenance' ? MoveHorizontalIcon : TrendingDownIcon}
        {...describeTarget(plan, profile)}
      />
      <ListRow icon={SaladIcon} color={colors.meals} title={plan.calorieGuidance} caption="At your main meal" />
      <ListRow
        icon={DumbbellIcon}
        color={colors.strength}
        title={formatCount(plan.sessionsPerWeek, 'strength session')}
        caption={`Around ${sessionDurationMinutes} minutes each`}
      />
      <ListRow icon={ArrowRightIcon} color={colors.sleep} {...describeNextStage(overview, locale)} />
    </ListCard>
  );
}
