import type { ReactElement } from 'react';

import { WeightField } from '@/components/profile/WeightField';
import { SourceNoteLink } from '@/components/sources/SourceNoteLink';
import { HeroCard } from '@/components/ui/HeroCard';
import { GOAL_MARGIN_KG } from '@/domain/stages/maintenance';
import { getGoalError } from '@/domain/validation';
import { useToday } from '@/hooks/useToday';
import { formatWeight } from '@/utils/units';

export function GoalFields(): ReactElement | null {
  const today = useToday();

  if (!today) return null;
  const { profile, plan, trendKg } = today;
  const margin = formatWeight(GOAL_MARGIN_KG, profile.units);
  return (
    <>
      <WeightField
        name="goalWeightKg"
        label="Goal weight"
        getError={(answers) =>
          getGoalError(answers, { currentWeightKg: trendKg, savedGoalWeightKg: profile.goalWeightKg })
        }
      />
      <HeroCard
        scene="maintenance"
        label="Your trend today"
        title={formatWeight(trendKg, profile.units)}
        body={
          plan.stage === 'maintenance'
            ? `Saving a goal more than ${margin} below your trend starts active loss again.`
            : `Maintenance begins when your trend comes within ${margin} of your goal.`
        }
      >
        <SourceNoteLink topic="safeGoals" label="About safe goals" />
      </HeroCard>
    </>
  );
}
