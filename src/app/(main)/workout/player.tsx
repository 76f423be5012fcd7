import type { ReactElement } from 'react';

import { WorkoutPlayer } from '@/components/train/WorkoutPlayer';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { loadWorkoutPlayerInputs } from '@/services/training/workout';
import { navigateToTab } from '@/utils/navigation';

export default function WorkoutPlayerScreen(): ReactElement {
  const inputs = useServiceQuery(['workoutPlayer'], loadWorkoutPlayerInputs);

  if (inputs) return <WorkoutPlayer {...inputs} />;

  return (
    <Screen header={<ScreenHeader dismissal="close" />}>
      {inputs === null && (
        <HeroCard
          scene="workout"
          label="Strength"
          title="That session has ended"
          body="Any sets you did are under Past sessions."
        >
          <Button variant="light" label="Go to Train" onPress={() => navigateToTab('/train')} />
        </HeroCard>
      )}
    </Screen>
  );
}
