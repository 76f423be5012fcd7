import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { SessionModifierCard } from '@/components/train/SessionModifierCard';
import { SessionPlan } from '@/components/train/SessionPlan';
import { countLoggedSets, describeSession } from '@/components/train/trainingDescriptions';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { HeroCard } from '@/components/ui/HeroCard';
import { DumbbellIcon } from '@/components/ui/icons';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { createActiveWorkout, toWorkoutLog } from '@/domain/training/activeWorkout';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { loadSessionOverview } from '@/services/training/trainOverview';
import { startWorkout } from '@/services/training/workout';
import { formatCount } from '@/utils/text';

function openPlayer(): void {
  router.replace('/workout/player');
}

/** A sessionIndex that is not a number, such as `today`, selects the next session. */
export default function SessionOverviewScreen(): ReactElement {
  const indexText = useLocalSearchParams<{ sessionIndex: string }>().sessionIndex;
  const requestedIndex = /^\d$/.test(indexText) ? Number(indexText) : undefined;
  const overview = useServiceQuery(['session', requestedIndex], (services) =>
    loadSessionOverview(services, requestedIndex),
  );
  const [areModifiersApplied, setAreModifiersApplied] = useState(true);
  const [isConfirmingStart, setIsConfirmingStart] = useState(false);
  const startMutation = useServiceMutation(startWorkout, { onSuccess: openPlayer });
  const header = <ScreenHeader title="Session" />;

  if (!overview) return <Screen header={header} />;
  const { planDate, sessionIndex, modifiers, activeWorkout } = overview;
  const session = areModifiersApplied ? overview.modifiedSession : overview.usualSession;
  const isInProgress = activeWorkout?.date === planDate && activeWorkout.sessionIndex === sessionIndex;

  const startedSetCount = activeWorkout ? countLoggedSets(toWorkoutLog(activeWorkout)) : 0;

  function handleStart(): void {
    setIsConfirmingStart(false);
    const isTravel = areModifiersApplied && modifiers.isTravel;
    startMutation.mutate(createActiveWorkout(session, { date: planDate, sessionIndex, isTravel }));
  }

  return (
    <Screen
      header={header}
      footer={
        isInProgress ? (
          <Button label="Carry on" onPress={openPlayer} />
        ) : (
          <Button
            label="Begin"
            isBusy={startMutation.isPending}
            onPress={startedSetCount > 0 ? () => setIsConfirmingStart(true) : handleStart}
          />
        )
      }
    >
      <HeroCard scene="workout" label="Strength" title={session.name} body={describeSession(session)} />
      <SessionModifierCard modifiers={modifiers} isApplied={areModifiersApplied} onChange={setAreModifiersApplied} />
      <SessionPlan session={session} />
      {isConfirmingStart && (
        <ConfirmDialog
          icon={DumbbellIcon}
          title="End your other session?"
          message={`You’re part-way through another one. It will be saved with the ${formatCount(startedSetCount, 'set')} you’ve done.`}
          isDestructive={false}
          confirmation={{ label: 'End it and begin', onPress: handleStart }}
          cancelLabel="Not now"
          onCancel={() => setIsConfirmingStart(false)}
        />
      )}
    </Screen>
  );
}
