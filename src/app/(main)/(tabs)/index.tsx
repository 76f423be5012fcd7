import type { ReactElement } from 'react';

import { PlateauSummaryCard } from '@/components/path/PlateauSummaryCard';
import { SafetyCard } from '@/components/progress/SafetyCard';
import { BedtimeOfferCard } from '@/components/today/BedtimeOfferCard';
import { CheckInPrompt } from '@/components/today/CheckInPrompt';
import { CheckInSummary } from '@/components/today/CheckInSummary';
import { Checklist } from '@/components/today/Checklist';
import { MealSection } from '@/components/today/MealSection';
import { PriorityCard } from '@/components/today/PriorityCard';
import { StageBadge } from '@/components/today/StageBadge';
import { StageChangeCard } from '@/components/today/StageChangeCard';
import { WeekSection } from '@/components/today/WeekSection';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useServices } from '@/contexts/ServicesContext';
import { useToday } from '@/hooks/useToday';
import { formatDate, formatWeekday } from '@/utils/dateFormat';

export default function TodayScreen(): ReactElement {
  const { locale } = useServices();
  const today = useToday();

  if (!today) return <Screen />;
  const { dayPlan, checkIn, profile, plan, unacknowledgedStageChange, safetyConcern } = today;
  return (
    <Screen>
      <TabHeader
        caption={`${formatWeekday(dayPlan.date)}, ${formatDate(dayPlan.date, 'dayMonth', locale)}`}
        title="Today"
        trailing={<StageBadge stage={plan.stage} weekNumber={today.stageWeekNumber} />}
      />
      {checkIn ? <CheckInSummary checkIn={checkIn} cycleEnabled={profile.cycleEnabled} /> : <CheckInPrompt />}
      <PriorityCard dayPlan={dayPlan} isInProgress={today.isPriorityInProgress} />
      {safetyConcern && <SafetyCard concern={safetyConcern} />}
      {unacknowledgedStageChange && <StageChangeCard stageChange={unacknowledgedStageChange} />}
      <Checklist today={today} />
      {plan.stage === 'plateauReview' && <PlateauSummaryCard />}
      {!today.isBedtimeOfferDismissed && <BedtimeOfferCard sleepSchedule={profile} />}
      <MealSection />
      <WeekSection today={today} />
    </Screen>
  );
}
