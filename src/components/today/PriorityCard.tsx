import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CheckCircle } from '@/components/ui/CheckCircle';
import { HeroCard } from '@/components/ui/HeroCard';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/theme';
import { usePriorityFlow } from '@/hooks/usePriorityFlow';
import { useSetCompletion } from '@/hooks/useToday';
import type { DayPlan, PriorityType } from '@/types/dayPlan';
import { triggerHaptic } from '@/utils/haptics';

import { PriorityOptions } from './PriorityOptions';

const FLOW_LABELS: Record<PriorityType, string> = {
  meal: 'Photograph my meal',
  workout: 'Start session',
  weigh: 'Log my weight',
  winddown: 'Start wind-down',
  walk: 'Start timer',
};

interface PriorityCardProps {
  dayPlan: DayPlan;
  isInProgress: boolean;
}

export function PriorityCard({ dayPlan, isInProgress }: PriorityCardProps): ReactElement {
  const { date, priorityId, priorityAction, priorityType, priorityDetails, isPriorityDone, isRestart } = dayPlan;
  const setCompletion = useSetCompletion();
  const openFlow = usePriorityFlow(dayPlan, isInProgress);

  function toggleCompletion(): void {
    triggerHaptic(isPriorityDone ? 'impact' : 'success');
    setCompletion({ date, actionId: priorityId, isDone: !isPriorityDone });
  }

  const checkbox = (
    <Touchable
      role="checkbox"
      aria-label="Priority done"
      aria-checked={isPriorityDone}
      onPress={toggleCompletion}
      style={styles.checkbox}
    >
      <CheckCircle isChecked={isPriorityDone} />
    </Touchable>
  );

  if (isPriorityDone) {
    const isAllDone = dayPlan.items.every((item) => item.done);
    return (
      <HeroCard
        scene="done"
        label={isAllDone ? 'All done for today' : 'Priority done'}
        title={priorityAction}
        body={
          isAllDone
            ? 'That’s everything. The rest of the day is yours.'
            : 'That was the one thing for today. Anything else is extra.'
        }
        accessory={checkbox}
      />
    );
  }

  return (
    <HeroCard
      scene={isRestart ? 'restart' : priorityType}
      label={isRestart ? 'Welcome back' : 'Your one priority'}
      title={priorityAction}
      lead={priorityDetails.detail}
      body={dayPlan.priorityReason}
      accessory={checkbox}
    >
      {priorityDetails.hasFlow ? (
        <Button variant="light" label={isInProgress ? 'Carry on' : FLOW_LABELS[priorityType]} onPress={openFlow} />
      ) : (
        <Button variant="light" label="Mark as done" onPress={toggleCompletion} />
      )}
      <PriorityOptions dayPlan={dayPlan} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: -spacing.sm,
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
