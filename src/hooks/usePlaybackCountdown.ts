import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { hasDeadlinePassed } from '@/domain/rest/sleepTimer';
import { refreshPlayback, usePlaybackStore } from '@/stores/playbackStore';
import { formatCountdown } from '@/utils/dateFormat';
import { MS_PER_SECOND } from '@/utils/localTime';

import { useForegroundEffect } from './useForegroundEffect';
import { useNow } from './useNow';

/** Returns the time left on the sleep timer, or null without one, and keeps the playback state current. */
export function usePlaybackCountdown(): string | null {
  const { clock } = useServices();
  const deadlineMs = usePlaybackStore((state) => state.deadlineMs);
  const nowMs = useNow(MS_PER_SECOND).getTime();
  const hasEnded = hasDeadlinePassed(deadlineMs, nowMs);

  useForegroundEffect(() => refreshPlayback(clock));
  useEffect(() => {
    if (hasEnded) refreshPlayback(clock);
  }, [hasEnded, clock]);

  return deadlineMs === null ? null : formatCountdown(Math.max(0, Math.ceil((deadlineMs - nowMs) / MS_PER_SECOND)));
}
