import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { GoalProgressCard } from '@/components/path/GoalProgressCard';
import { PlateauSummaryCard } from '@/components/path/PlateauSummaryCard';
import { StageTimeline } from '@/components/path/StageTimeline';
import { describeWeeklyLossRate, WeeklyLossRateForm } from '@/components/path/WeeklyLossRateForm';
import { FlagIcon, GaugeIcon, LockIcon } from '@/components/ui/icons';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Sheet } from '@/components/ui/Sheet';
import { canChangeRate } from '@/domain/access';
import { usePremiumAction } from '@/hooks/usePremiumAction';
import { useStageOverview } from '@/hooks/useStageOverview';
import { formatWeight } from '@/utils/units';

export default function StageTimelineScreen(): ReactElement {
  const overview = useStageOverview();
  const [isRateSheetOpen, setIsRateSheetOpen] = useState(false);
  const openRateSheet = (): void => setIsRateSheetOpen(true);
  const unlockRateSheet = usePremiumAction('stageAdjustments', openRateSheet);
  const header = <ScreenHeader title="Your path" />;

  if (!overview) return <Screen header={header} />;
  const { plan, profile, access } = overview;
  const isRateEditable = canChangeRate(plan.weeklyLossRate, access);
  return (
    <>
      <Screen header={header}>
        <GoalProgressCard overview={overview} />
        <StageTimeline overview={overview} />
        {plan.stage === 'plateauReview' && <PlateauSummaryCard />}
        <ListCard>
          <ListRow
            icon={FlagIcon}
            title="Goal"
            caption={formatWeight(profile.goalWeightKg, profile.units)}
            onPress={() => router.navigate('/settings/goal')}
          />
          {plan.stage !== 'maintenance' && (
            <ListRow
              icon={isRateEditable ? GaugeIcon : LockIcon}
              title="Pace"
              caption={describeWeeklyLossRate(plan.weeklyLossRate)}
              onPress={isRateEditable ? openRateSheet : unlockRateSheet}
            />
          )}
        </ListCard>
      </Screen>
      <Sheet isOpen={isRateSheetOpen} onClose={() => setIsRateSheetOpen(false)}>
        <WeeklyLossRateForm overview={overview} onClose={() => setIsRateSheetOpen(false)} />
      </Sheet>
    </>
  );
}
