import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { WIND_DOWNS } from '@/constants/windDowns';
import { findWindDownAction, getPlannedWindDownId } from '@/domain/rest/plannedWindDown';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { setCompletion } from '@/services/today/completions';
import { stopPlayback } from '@/stores/playbackStore';
import type { DayPlan } from '@/types/dayPlan';
import type { WindDownId } from '@/types/rest';
import { navigateBack, navigateToTab } from '@/utils/navigation';

import { NoiseTrackPicker } from './NoiseTrackPicker';
import { WindDownPlayer } from './WindDownPlayer';

interface WindDownSessionProps {
  /** Undefined selects the wind-down of dayPlan. */
  windDownId: WindDownId | undefined;
  dayPlan: DayPlan;
}

function closeWithoutSound(): void {
  stopPlayback();
  navigateBack();
}

export function WindDownSession({ windDownId, dayPlan }: WindDownSessionProps): ReactElement {
  // A wind-down completes the plan of the day on which it started.
  const [startDayPlan] = useState(dayPlan);
  const [isFinished, setIsFinished] = useState(false);
  const { mutate: saveCompletion } = useServiceMutation(setCompletion);
  const windDown = WIND_DOWNS[windDownId ?? getPlannedWindDownId(startDayPlan)];

  function handleFinish(): void {
    setIsFinished(true);
    const action = findWindDownAction(startDayPlan, windDown.id);
    if (action) saveCompletion({ date: startDayPlan.date, actionId: action.id, isDone: true });
  }

  if (!isFinished) return <WindDownPlayer windDown={windDown} onFinish={handleFinish} />;
  return (
    <Screen
      isDim
      header={<ScreenHeader dismissal="close" />}
      footer={<Button variant="secondary" label="Finish in silence" onPress={closeWithoutSound} />}
    >
      <HeroCard
        scene="winddown"
        label={windDown.title}
        title="Rest well"
        body="That’s all. Stay just as you are for as long as you like."
      />
      <Section title="Drift off to a sound">
        <NoiseTrackPicker onPlay={() => navigateToTab('/rest')} />
      </Section>
    </Screen>
  );
}
