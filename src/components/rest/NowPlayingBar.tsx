import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { XIcon } from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { NOISE_TRACK_NAMES } from '@/constants/noiseTracks';
import { colors, spacing } from '@/constants/theme';
import { usePlaybackCountdown } from '@/hooks/usePlaybackCountdown';
import { stopPlayback, usePlaybackStore } from '@/stores/playbackStore';
import { navigateToTab } from '@/utils/navigation';

import { PlayPauseButton } from './PlayPauseButton';
import { NOISE_TRACK_ICONS } from './restIcons';

export function NowPlayingBar(): ReactElement {
  const { status, trackId } = usePlaybackStore();
  const countdown = usePlaybackCountdown();
  const playingCaption = countdown === null ? 'Playing' : `Fades out in ${countdown}`;

  return (
    <Row gap="sm" style={styles.bar}>
      <ListRow
        icon={NOISE_TRACK_ICONS[trackId]}
        color={colors.sleep}
        title={NOISE_TRACK_NAMES[trackId]}
        caption={status === 'paused' ? 'Paused' : playingCaption}
        trailing={null}
        onPress={() => navigateToTab('/rest')}
        style={styles.details}
      />
      <PlayPauseButton />
      <IconButton icon={XIcon} label="Stop sound" onPress={stopPlayback} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingRight: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.nightGlow,
  },
  details: { flex: 1, minHeight: 0, paddingVertical: spacing.sm, paddingRight: 0 },
});
