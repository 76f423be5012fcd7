import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { getExercise } from '@/domain/training/exerciseFilter';

import { ExerciseFrame } from './ExerciseFrame';

interface ExerciseRowProps {
  exerciseId: string;
  caption: string;
  onPress?: () => void;
}

export function ExerciseRow({ exerciseId, caption, onPress }: ExerciseRowProps): ReactElement {
  return (
    <ListRow
      leading={<ExerciseFrame exerciseId={exerciseId} isThumbnail />}
      title={getExercise(exerciseId).name}
      caption={caption}
      onPress={onPress}
    />
  );
}
