import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { IllustratedCard } from '@/components/ui/IllustratedCard';
import { TextButton } from '@/components/ui/TextButton';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { acknowledgeStageChange } from '@/services/today/todayOverview';
import type { StageChange, StageChangeCause } from '@/types/plan';

const STAGE_CHANGE_TEXTS: Record<StageChangeCause, { title: string; body: string }> = {
  adaptationCompleted: {
    title: 'Active loss begins',
    body: 'Your two settling-in weeks are over. Each week now has its own theme, and it’s still one priority a day.',
  },
  plateauDetected: {
    title: 'Time for a plateau review',
    body: 'Your trend has held level for three weeks, which is a usual part of the path. Until Monday you take stock, and nothing gets stricter.',
  },
  plateauReviewCompleted: {
    title: 'Back to active loss',
    body: 'Your plateau review is over. You carry on as before, one priority a day, and your pace is no faster.',
  },
  goalReached: {
    title: 'You’ve reached maintenance',
    body: 'Your trend has come within reach of your goal. From here you have a range to live in, in place of a weekly target.',
  },
  goalChanged: {
    title: 'On the way to your goal',
    body: 'You saved a goal below your trend, so active loss begins again. You can see your pace on your path.',
  },
};

interface StageChangeCardProps {
  stageChange: StageChange;
}

export function StageChangeCard({ stageChange }: StageChangeCardProps): ReactElement {
  const { mutate: acknowledgeChange } = useServiceMutation(acknowledgeStageChange);

  function openStageTimeline(): void {
    acknowledgeChange(stageChange.id);
    router.navigate('/path');
  }

  return (
    <IllustratedCard scene={stageChange.toStage} label="A new stage" {...STAGE_CHANGE_TEXTS[stageChange.cause]}>
      <Button isCompact variant="secondary" label="See your path" onPress={openStageTimeline} />
      <TextButton label="Got it" onPress={() => acknowledgeChange(stageChange.id)} />
    </IllustratedCard>
  );
}
