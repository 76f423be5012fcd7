import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { SessionModifierCard } from '@/components/train/SessionModifierCard';
import { SessionPlan } from '@/components/train/SessionPlan';
import { describeSession } from '@/components/train/trainingDescriptions';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { createActiveWorkout } from '@/domain/training/activeWorkout';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { loadSessionOverview } from '@/services/training/trainOverview';
import { startWorkout } from '@/services/training/workout';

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
  const startMutation = useServiceMutation(startWorkout, { onSuccess: openPlayer });
  const header = <ScreenHeader title="Session" />;

  if (!overview) return <Screen header={header} />;
  const { planDate, sessionIndex, modifiers, activeWorkout } = overview;
  const session = areModifiersApplied ? overview.modifiedSession : overview.usualSession;
  const isInProgress = activeWorkout?.date === planDate && activeWorkout.sessionIndex === sessionIndex;

  function handleStart(): void {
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
          <Button label="Begin" isBusy={startMutation.isPending} onPress={handleStart} />
        )
      }
    >
      <HeroCard scene="workout" label="Strength" title={session.name} body={describeSession(session)} />
      <SessionModifierCard modifiers={modifiers} isApplied={areModifiersApplied} onChange={setAreModifiersApplied} />
      <SessionPlan session={session} />
    </Screen>
  );
}
