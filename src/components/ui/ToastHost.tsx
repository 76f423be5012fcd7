import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing } from '@/constants/theme';
import { dismissToast, useToastStore } from '@/stores/toastStore';

import { AppText } from './AppText';
import { Row } from './Row';
import { TextButton } from './TextButton';

const TOAST_DURATION_MS = 4000;
const UNDO_TOAST_DURATION_MS = 8000;
// Clears the tab bar, and the button of a screen with a footer.
const BOTTOM_OFFSET = 84;

export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(dismissToast, toast.onUndo ? UNDO_TOAST_DURATION_MS : TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  function handleUndo(): void {
    dismissToast();
    toast?.onUndo?.();
  }

  if (!toast) return null;
  return (
    <View style={[styles.host, !toast.onUndo && styles.passive, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <Row isSpread role="status" style={styles.toast}>
        <AppText variant="control" style={styles.message}>
          {toast.message}
        </AppText>
        {toast.onUndo && <TextButton label="Undo" color={colors.primaryLight} onPress={handleUndo} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: sizes.screenPadding,
    right: sizes.screenPadding,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  passive: { pointerEvents: 'none' },
  toast: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderHighlight,
    backgroundColor: colors.toast,
  },
  message: { paddingVertical: spacing.lg },
});
