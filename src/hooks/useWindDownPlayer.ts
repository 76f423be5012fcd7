import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { findWindDownPosition, getStepStartMs } from '@/domain/rest/windDownTimeline';
import type { WindDown } from '@/types/rest';
import type { Stopwatch } from '@/types/timer';
import { getElapsedMs, isStopwatchRunning, seekStopwatch, toggleStopwatch } from '@/utils/stopwatch';

import { useNow } from './useNow';

interface WindDownPlayer {
  position: ReturnType<typeof findWindDownPosition>;
  isRunning: boolean;
  togglePause: () => void;
  seekToStep: (stepIndex: number) => void;
}

/** Runs windDown from the moment of mounting, and calls onFinish after its last step. */
export function useWindDownPlayer(windDown: WindDown, isToneEnabled: boolean, onFinish: () => void): WindDownPlayer {
  const { audio } = useServices();
  const nowMs = useNow(200).getTime();
  const [stopwatch, setStopwatch] = useState<Stopwatch>({ accumulatedMs: 0, resumedAtMs: nowMs });
  const position = findWindDownPosition(windDown, getElapsedMs(stopwatch, nowMs));
  const stepIndex = position?.stepIndex;
  const handleFinish = useEffectEvent(onFinish);

  useEffect(() => {
    if (stepIndex === undefined) handleFinish();
    // A tone that cannot play, as during a call, does not interrupt the steps.
    else if (isToneEnabled) audio.playTone().catch(() => undefined);
  }, [stepIndex, isToneEnabled, audio]);

  return {
    position,
    isRunning: isStopwatchRunning(stopwatch),
    togglePause: () => setStopwatch(toggleStopwatch(stopwatch, nowMs)),
    seekToStep: (targetIndex) => setStopwatch(seekStopwatch(stopwatch, getStepStartMs(windDown, targetIndex), nowMs)),
  };
}
