import { useEffect, useRef, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import RBSheet from 'react-native-raw-bottom-sheet';
import Animated, { useAnimatedStyle, useReducedMotion, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, motion, radii, sizes, spacing } from '@/constants/theme';

interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** A SheetContent. It is mounted only while the sheet is visible, so its state resets on every open. */
  children: ReactNode;
}

/** A bottom sheet as tall as its content. Render it as a sibling of the screen, which its scrim covers. */
export function Sheet({ isOpen, onClose, children }: SheetProps): ReactElement {
  const sheetRef = useRef<ComponentRef<typeof RBSheet>>(null);
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const scrimStyle = useAnimatedStyle(() => ({ opacity: withTiming(isOpen ? 1 : 0, { duration: motion.normalMs }) }));

  useEffect(() => {
    if (!isOpen) return;
    const sheet = sheetRef.current;
    sheet?.open();
    return () => sheet?.close();
  }, [isOpen]);

  // The modal slides natively, so the library's height animation is off and the scrim fades outside the modal.
  return (
    <>
      {/* A touch reaches the scrim only when iOS refused the modal because another was presented. */}
      <Animated.View onTouchEnd={onClose} style={[styles.scrim, !isOpen && styles.closedScrim, scrimStyle]} />
      <RBSheet
        ref={sheetRef}
        draggable
        closeOnPressBack
        openDuration={0}
        closeDuration={0}
        onClose={onClose}
        customModalProps={{
          animationType: isMotionReduced ? 'none' : 'slide',
          statusBarTranslucent: true,
          navigationBarTranslucent: true,
        }}
        customAvoidingViewProps={{ behavior: 'padding', keyboardVerticalOffset: -insets.bottom }}
        customStyles={{
          wrapper: [styles.wrapper, { paddingTop: insets.top + spacing.md }],
          container: [styles.container, { paddingBottom: Math.max(insets.bottom, spacing.md) + spacing.xs }],
          draggableIcon: styles.handle,
        }}
      >
        {children}
      </RBSheet>
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  closedScrim: { pointerEvents: 'none' },
  wrapper: { backgroundColor: colors.transparent },
  container: {
    height: 'auto',
    flexShrink: 1,
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.sheet,
  },
  handle: { height: 4, backgroundColor: colors.switchTrack },
});
