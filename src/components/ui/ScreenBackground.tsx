import { LinearGradient } from 'expo-linear-gradient';
import { memo, useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '@/constants/theme';

const GLOW_HEIGHT = 300;

interface ScreenBackgroundProps {
  /** Replaces the teal glow with a dim indigo, for screens that are used in bed. */
  isDim?: boolean;
}

export const ScreenBackground = memo(function ScreenBackground({ isDim }: ScreenBackgroundProps): ReactElement {
  const glowId = useId();

  if (isDim)
    return <LinearGradient colors={[colors.nightGlow, colors.night, colors.night]} style={StyleSheet.absoluteFill} />;
  return (
    <LinearGradient colors={[colors.background, colors.backgroundDeep]} style={StyleSheet.absoluteFill}>
      <Svg aria-hidden width="100%" height={GLOW_HEIGHT} viewBox="0 0 100 80" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={glowId} cx={50} cy={0} r={80} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={colors.primary} stopOpacity={0.14} />
            <Stop offset={1} stopColor={colors.primary} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={80} fill={`url(#${glowId})`} />
      </Svg>
    </LinearGradient>
  );
});
