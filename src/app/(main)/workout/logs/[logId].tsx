import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { ExerciseRow } from '@/components/train/ExerciseRow';
import { countLoggedSets, describeResult } from '@/components/train/trainingDescriptions';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { ListCard } from '@/components/ui/ListCard';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StatTile } from '@/components/ui/StatTile';
import { useServices } from '@/contexts/ServicesContext';
import { useCalendarDate } from '@/hooks/useCalendarDate';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { loadWorkoutLog } from '@/services/training/trainOverview';
import { formatRelativeDate } from '@/utils/dateFormat';
import { navigateBack } from '@/utils/navigation';

export default function WorkoutSummaryScreen(): ReactElement {
  const { locale } = useServices();
  const today = useCalendarDate();
  const { logId } = useLocalSearchParams<{ logId: string }>();
  const log = useServiceQuery(['workoutLog', logId], (services) => loadWorkoutLog(services, Number(logId)));
  const header = <ScreenHeader title="Summary" dismissal="close" />;

  if (log === null) return <NotFoundScreen />;
  if (!log) return <Screen header={header} />;
  const setCount = countLoggedSets(log);
  return (
    <Screen header={header} footer={<Button label="Done" onPress={navigateBack} />}>
      <HeroCard
        scene="done"
        label={formatRelativeDate(log.date, today, locale)}
        title={log.name}
        body={
          log.completed
            ? 'Session done. Your next reps build on these.'
            : 'A shorter session, and every set of it counts.'
        }
      />
      <Row isWrapping>
        <StatTile
          value={String(log.exercises.length)}
          caption={log.exercises.length === 1 ? 'Exercise' : 'Exercises'}
        />
        <StatTile value={String(setCount)} caption={setCount === 1 ? 'Set' : 'Sets'} />
      </Row>
      <ListCard>
        {log.exercises.map(({ exerciseId, reps, swappedFrom }, index) => (
          <ExerciseRow
            key={index}
            exerciseId={exerciseId}
            caption={describeResult(exerciseId, reps) + (swappedFrom ? ' · swapped in' : '')}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
