import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { motion } from '@/constants/theme';
import { isDoubleTap, type Tap } from '@/utils/doubleTap';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Counts every tap of a quick series, as a stepper does. */
  isRepeatable?: boolean;
}

// Shared by all controls, because the second tap of a double tap often lands on a control that the first one revealed.
let lastAcceptedTap: Tap | null = null;

function acceptTap({ nativeEvent, timeStamp }: GestureResponderEvent): boolean {
  const tap = { x: nativeEvent.pageX, y: nativeEvent.pageY, timeMs: timeStamp };
  if (lastAcceptedTap && isDoubleTap(lastAcceptedTap, tap)) return false;
  lastAcceptedTap = tap;
  return true;
}

/** A Pressable with the app's pressed and disabled appearance. It takes a double tap as one, and defaults to a button. */
export function Touchable(props: TouchableProps): ReactElement {
  const { role = 'button', style, disabled, isRepeatable, onPress, ...pressableProps } = props;
  const isMotionReduced = useReducedMotion();

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={(event) => (isRepeatable || acceptTap(event)) && onPress?.(event)}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressed && !isMotionReduced && styles.scaled,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8 },
  scaled: { transform: [{ scale: motion.pressedScale }] },
  disabled: { opacity: 0.4 },
});
