import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { PauseIcon, PlayIcon } from '@/components/ui/icons';
import { useServices } from '@/contexts/ServicesContext';
import { togglePlayback, usePlaybackStore } from '@/stores/playbackStore';

interface PlayPauseButtonProps {
  isProminent?: boolean;
}

export function PlayPauseButton({ isProminent }: PlayPauseButtonProps): ReactElement {
  const services = useServices();
  const isPlaying = usePlaybackStore((state) => state.status === 'playing');

  return (
    <IconButton
      isProminent={isProminent}
      icon={isPlaying ? PauseIcon : PlayIcon}
      label={isPlaying ? 'Pause sound' : 'Play sound'}
      onPress={() => togglePlayback(services)}
    />
  );
}
