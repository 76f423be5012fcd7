import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { surfaceStyles } from '@/components/ui/surfaceStyles';
import { Touchable } from '@/components/ui/Touchable';
import { NOISE_TRACK_NAMES } from '@/constants/noiseTracks';
import { colors, spacing } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { isPlaybackActive, playTrack, usePlaybackStore } from '@/stores/playbackStore';
import { NOISE_TRACK_IDS, type NoiseTrackId } from '@/types/rest';

import { NOISE_TRACK_ICONS } from './restIcons';

interface NoiseTrackPickerProps {
  onPlay?: () => void;
}

export function NoiseTrackPicker({ onPlay }: NoiseTrackPickerProps): ReactElement {
  const services = useServices();
  const activeTrackId = usePlaybackStore((state) => (isPlaybackActive(state) ? state.trackId : null));

  function handlePress(trackId: NoiseTrackId): void {
    void playTrack(services, trackId);
    onPlay?.();
  }

  return (
    <Row gap="sm">
      {NOISE_TRACK_IDS.map((trackId) => {
        const Icon = NOISE_TRACK_ICONS[trackId];
        const isActive = trackId === activeTrackId;
        const color = isActive ? colors.primaryLight : colors.textOnHero;
        return (
          <Touchable
            key={trackId}
            aria-label={`Play ${NOISE_TRACK_NAMES[trackId]}`}
            onPress={() => handlePress(trackId)}
            style={[surfaceStyles.card, styles.tile, isActive && surfaceStyles.selected]}
          >
            <Icon size={24} color={color} />
            <AppText variant="control" color={color} maxFontSizeMultiplier={1.5} isCentered>
              {NOISE_TRACK_NAMES[trackId]}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.xs,
  },
});
