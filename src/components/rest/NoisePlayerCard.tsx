import type { ReactElement } from 'react';

import { ErrorText } from '@/components/ui/ErrorText';
import { HeroCard } from '@/components/ui/HeroCard';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { NOISE_TRACK_NAMES } from '@/constants/noiseTracks';
import { useServices } from '@/contexts/ServicesContext';
import { usePlaybackCountdown } from '@/hooks/usePlaybackCountdown';
import { selectTimer, usePlaybackStore, type PlaybackState } from '@/stores/playbackStore';

import { PlayPauseButton } from './PlayPauseButton';

const TIMER_OPTIONS = [
  { value: 15, label: '15 min' },
  { value: 30, label: '30 min' },
  { value: 60, label: '60 min' },
  { value: null, label: 'No timer' },
];

const STATUS_LABELS: Record<PlaybackState['status'], string> = {
  playing: 'Now playing',
  paused: 'Paused',
  stopped: 'Sleep sounds',
  failed: 'Sleep sounds',
};

export function NoisePlayerCard(): ReactElement {
  const { clock } = useServices();
  const { status, trackId, timerMinutes } = usePlaybackStore();
  const countdown = usePlaybackCountdown();
  const timerDescription = timerMinutes === null ? 'Plays until you stop it' : `Fades out after ${timerMinutes} min`;

  return (
    <HeroCard
      scene="winddown"
      label={STATUS_LABELS[status]}
      title={NOISE_TRACK_NAMES[trackId]}
      subtitle={countdown === null ? timerDescription : `Fades out in ${countdown}`}
      accessory={<PlayPauseButton isProminent />}
    >
      {status === 'failed' && <ErrorText message="The sound couldn’t play. Press play to try again." />}
      <SegmentedControl
        isCompact
        label="Timer"
        options={TIMER_OPTIONS}
        value={timerMinutes}
        onChange={(minutes) => selectTimer(clock, minutes)}
      />
    </HeroCard>
  );
}
