import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { WARM_UP_STEPS } from '@/constants/warmUp';
import type { Session } from '@/types/workout';

import { ExerciseRow } from './ExerciseRow';
import { describePrescription } from './trainingDescriptions';

interface SessionPlanProps {
  session: Session;
}

export function SessionPlan({ session }: SessionPlanProps): ReactElement {
  return (
    <>
      <Section title="Warm up first">
        <ListCard>
          {WARM_UP_STEPS.map(({ name, cue, durationSeconds }) => (
            <ListRow
              key={name}
              title={name}
              caption={cue}
              trailing={<AppText variant="caption">{`${durationSeconds} s`}</AppText>}
            />
          ))}
        </ListCard>
      </Section>
      <Section title="Exercises" caption={`${session.restSeconds} s rests`}>
        <ListCard>
          {session.exercises.map((exercise) => (
            <ExerciseRow
              key={exercise.exerciseId}
              exerciseId={exercise.exerciseId}
              caption={describePrescription(exercise)}
            />
          ))}
        </ListCard>
      </Section>
      <AppText variant="caption">End each set with a couple of reps to spare. Stop anything that hurts.</AppText>
    </>
  );
}
