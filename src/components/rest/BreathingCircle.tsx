import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import type { LucideIcon } from '@/components/ui/icons';
import { applyOpacity, colors, radii } from '@/constants/theme';
import type { Breath } from '@/domain/rest/windDownTimeline';

const MAX_DIAMETER = 280;
const WINDOW_HEIGHT_SHARE = 0.33;
const EXHALED_SCALE = 0.7;
const PHASE_LABELS: Record<Breath['phase'], string> = { inhale: 'In', exhale: 'Out' };

interface BreathingCircleProps {
  breath: Breath | null;
  isRunning: boolean;
  /** Shown in a step without a breathing pattern. */
  icon: LucideIcon;
}

export function BreathingCircle({ breath, isRunning, icon: Icon }: BreathingCircleProps): ReactElement {
  const diameter = Math.min(MAX_DIAMETER, useWindowDimensions().height * WINDOW_HEIGHT_SHARE);
  const isMotionReduced = useReducedMotion();
  const scale = useSharedValue(isMotionReduced ? 1 : EXHALED_SCALE);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const getRemainingMs = useEffectEvent(() => breath?.remainingMs);
  const phase = breath?.phase;

  useEffect(() => {
    if (!isRunning || isMotionReduced) return;
    scale.set(
      withTiming(phase === 'inhale' ? 1 : EXHALED_SCALE, {
        duration: getRemainingMs() ?? 0,
        easing: Easing.inOut(Easing.sin),
      }),
    );
    return () => cancelAnimation(scale);
  }, [phase, isRunning, isMotionReduced, scale]);

  return (
    <View style={[styles.frame, { width: diameter, height: diameter }]}>
      <Animated.View style={[styles.ring, scaleStyle]}>
        <View style={[styles.ring, styles.innerRing]}>
          <View style={[styles.ring, styles.innerRing]} />
        </View>
      </Animated.View>
      {phase ? (
        <AppText variant="heading" color={colors.textOnHero}>
          {PHASE_LABELS[phase]}
        </AppText>
      ) : (
        <Icon size={32} color={colors.sleep} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', inset: 0, borderRadius: radii.pill, backgroundColor: applyOpacity(colors.sleep, 0.1) },
  innerRing: { inset: '13%' },
});
