import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CountdownCircleTimer, type ColorHex } from 'react-native-countdown-circle-timer';

import { colors } from '@/constants/theme';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { formatCountdown } from '@/utils/dateFormat';

import { AppText } from './AppText';
import { Column } from './Column';

interface CountdownRingProps {
  durationSeconds: number;
  /** Computed from the clock by the caller. */
  remainingSeconds: number;
  isRunning: boolean;
  caption: string;
  color: ColorHex;
}

export function CountdownRing(props: CountdownRingProps): ReactElement {
  const { durationSeconds, remainingSeconds, isRunning, caption, color } = props;
  const isShortWindow = useIsShortWindow();
  // The ring counts animation frames, which stop in the background, so it restarts from the clock on foreground.
  const [foregroundCount, setForegroundCount] = useState(0);
  useForegroundEffect(() => setForegroundCount(foregroundCount + 1));

  return (
    <View>
      <View aria-hidden>
        <CountdownCircleTimer
          key={`${foregroundCount} ${durationSeconds} ${isRunning}`}
          size={isShortWindow ? 168 : 224}
          strokeWidth={10}
          duration={durationSeconds}
          initialRemainingTime={remainingSeconds}
          isPlaying={isRunning}
          updateInterval={0.1}
          colors={color}
          trailColor={colors.track}
        />
      </View>
      <Column isCentered role="timer" style={StyleSheet.absoluteFill}>
        <AppText variant="display" isTabular>
          {formatCountdown(Math.ceil(remainingSeconds))}
        </AppText>
        <AppText variant="caption">{caption}</AppText>
      </Column>
    </View>
  );
}
