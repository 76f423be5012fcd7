import type { ReactElement } from 'react';

import { WorkoutPlayer } from '@/components/train/WorkoutPlayer';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { loadWorkoutPlayerInputs } from '@/services/training/workout';

export default function WorkoutPlayerScreen(): ReactElement {
  const inputs = useServiceQuery(['workoutPlayer'], loadWorkoutPlayerInputs);

  return inputs ? <WorkoutPlayer {...inputs} /> : <Screen header={<ScreenHeader dismissal="close" />} />;
}
