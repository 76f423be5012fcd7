import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { useServices } from '@/contexts/ServicesContext';
import { computeGoalProgress } from '@/domain/stages/stageTimeline';
import type { StageOverview } from '@/services/plan/stageOverview';
import { formatDateInContext } from '@/utils/dateFormat';
import { formatWeight, isNegligibleChange } from '@/utils/units';

interface GoalProgressCardProps {
  overview: StageOverview;
}

export function GoalProgressCard({ overview }: GoalProgressCardProps): ReactElement {
  const { locale } = useServices();
  const { plan, trendKg } = overview;
  const { startWeightKg, goalWeightKg, units } = overview.profile;
  const lossKg = startWeightKg - trendKg;
  const showsLoss = plan.stage !== 'maintenance' && lossKg > 0 && !isNegligibleChange(lossKg, units);

  return (
    <Card>
      <Column gap="xs">
        <AppText variant="caption">{`Since ${formatDateInContext(plan.startDate, plan.currentDate, locale)}`}</AppText>
        <AppText variant="title">
          {showsLoss ? `${formatWeight(lossKg, units)} down` : `Now at ${formatWeight(trendKg, units)}`}
        </AppText>
      </Column>
      <ProgressBar
        label="Progress towards your goal"
        fraction={computeGoalProgress(startWeightKg, goalWeightKg, trendKg)}
      />
      <Row gap="xs" isSpread isWrapping>
        <AppText variant="caption">{`Start ${formatWeight(startWeightKg, units)}`}</AppText>
        <AppText variant="caption">{`Goal ${formatWeight(goalWeightKg, units)}`}</AppText>
      </Row>
    </Card>
  );
}
