import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { toWorkoutLog } from '@/domain/training/activeWorkout';
import { findNextSession } from '@/domain/training/weekSchedule';
import type { TrainOverview } from '@/services/training/trainOverview';
import { formatWeekday } from '@/utils/dateFormat';
import { formatCount } from '@/utils/text';

import { countLoggedSets, describeSession } from './trainingDescriptions';

interface NextSessionCardProps {
  overview: TrainOverview;
}

export function NextSessionCard({ overview }: NextSessionCardProps): ReactElement {
  const { activeWorkout, weekSessions, planDate } = overview;

  if (activeWorkout) {
    const setCount = countLoggedSets(toWorkoutLog(activeWorkout));
    return (
      <HeroCard
        scene="workout"
        label="In progress"
        title={activeWorkout.name}
        body={`${formatCount(setCount, 'set')} so far. It’s just as you left it.`}
      >
        <Button variant="light" label="Carry on" onPress={() => router.navigate('/workout/player')} />
      </HeroCard>
    );
  }

  const nextSession = findNextSession(weekSessions, planDate);
  if (!nextSession) {
    return (
      <HeroCard
        scene="workout"
        label="This week"
        title="Nothing more is planned"
        body="A new week starts on Monday. Any session below is open if you feel like it."
      />
    );
  }

  const isToday = nextSession.date === planDate;
  return (
    <HeroCard
      scene="workout"
      label={isToday ? 'Today' : `Next: ${formatWeekday(nextSession.date)}`}
      title={nextSession.session.name}
      body={describeSession(nextSession.session)}
    >
      <Button
        variant="light"
        label={isToday ? 'Start session' : 'View session'}
        onPress={() => router.navigate(`/workout/${nextSession.sessionIndex}`)}
      />
    </HeroCard>
  );
}
