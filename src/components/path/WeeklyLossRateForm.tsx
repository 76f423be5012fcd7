import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { CheckRow } from '@/components/ui/CheckRow';
import { Column } from '@/components/ui/Column';
import { SheetContent } from '@/components/ui/SheetContent';
import {
  computeWeeklyTargetKg,
  DEFAULT_WEEKLY_LOSS_RATE,
  getPortionGuidance,
  MAX_WEEKLY_LOSS_RATE,
  MIN_WEEKLY_LOSS_RATE,
} from '@/domain/stages/weeklyTarget';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { saveWeeklyLossRate, type StageOverview } from '@/services/plan/stageOverview';
import { formatWeight } from '@/utils/units';

const RATE_NAMES = new Map([
  [MIN_WEEKLY_LOSS_RATE, 'Gentle'],
  [DEFAULT_WEEKLY_LOSS_RATE, 'Steady'],
  [MAX_WEEKLY_LOSS_RATE, 'Brisk'],
]);

interface WeeklyLossRateFormProps {
  overview: StageOverview;
  onClose: () => void;
}

export function describeWeeklyLossRate(weeklyLossRate: number): string {
  return RATE_NAMES.get(weeklyLossRate) ?? 'Eased by a weekly review';
}

export function WeeklyLossRateForm({ overview, onClose }: WeeklyLossRateFormProps): ReactElement {
  const { plan, profile, trendKg } = overview;
  const { mutate: saveRate } = useServiceMutation(saveWeeklyLossRate, { onMutate: onClose });

  return (
    <SheetContent title="Your pace" onClose={onClose}>
      <AppText>
        {plan.stage === 'adaptation' && 'It starts when adaptation ends. '}
        {!RATE_NAMES.has(plan.weeklyLossRate) &&
          `It’s now about ${formatWeight(plan.weeklyTargetKg, profile.units)} a week. `}
        Reviews can ease your pace, and only you can raise it.
      </AppText>
      <Column gap="sm">
        {[...RATE_NAMES].map(([rate, name]) => (
          <CheckRow
            key={name}
            isStandalone
            role="radio"
            title={`${name}: ${formatWeight(computeWeeklyTargetKg(rate, trendKg), profile.units)} a week`}
            caption={getPortionGuidance(rate)}
            isChecked={rate === plan.weeklyLossRate}
            onToggle={() => saveRate(rate)}
          />
        ))}
      </Column>
    </SheetContent>
  );
}
